import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';

export function NewsDot({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[useStyles().dot, style]} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  dot: { width: 9, height: 9, borderRadius: radius.round, backgroundColor: colors.accent },
}));
