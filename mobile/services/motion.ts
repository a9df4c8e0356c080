import { AccessibilityInfo, Animated, Platform } from 'react-native';

let reduced = false;
void AccessibilityInfo.isReduceMotionEnabled()?.then((enabled) => (reduced = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (reduced = enabled));

/** Springs a value that drives a transform or opacity, or jumps there when the user asked for less motion. */
export function springTo(value: Animated.Value, toValue: number): void {
  if (reduced) value.setValue(toValue);
  else Animated.spring(value, { toValue, speed: 28, bounciness: 4, useNativeDriver: Platform.OS !== 'web' }).start();
}
