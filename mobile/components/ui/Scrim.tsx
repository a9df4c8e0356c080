import { useEffect, useState } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { springTo } from '@/services/motion';

/** Dims what an overlay covers. Hidden from screen readers and the keyboard, which use the overlay's own button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => springTo(opacity, 1), [opacity]);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]}>
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
