import { View } from 'react-native';
import type * as phone from './keyboard';

// A browser makes room for its keyboard by itself.
export const KeyboardRoot: typeof phone.KeyboardRoot = ({ children }) => <>{children}</>;
export const AboveKeyboard: typeof phone.AboveKeyboard = (props) => <View {...props} />;
export const useKeyboardHeight: typeof phone.useKeyboardHeight = () => 0;
