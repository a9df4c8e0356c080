import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { webKeys } from './webKeys';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** `dim` suits rows that span a card, where shrinking would break the edges. */
  feedback?: 'shrink' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control. A pressed style costs nothing to mount, unlike an animation hook in every row. */
export function Tappable({ role = 'button', feedback = 'shrink', disabled, onPress, style, ...props }: TappableProps) {
  // React Native Web only lets the space bar press buttons.
  const spaceBar = role !== 'button' && role !== 'link' && !disabled ? webKeys({ ' ': onPress }) : undefined;
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      {...spaceBar}
      {...props}
      style={({ pressed }) => [styles.base, style, pressed && styles[feedback], disabled && styles.disabled]}
    />
  );
}

const transition = { transitionProperty: 'transform, opacity', transitionDuration: '120ms', userSelect: 'none' };

const styles = StyleSheet.create({
  base: Platform.OS === 'web' ? (transition as ViewStyle) : {},
  shrink: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  dim: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
