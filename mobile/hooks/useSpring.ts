import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { springTo } from '@/services/motion';

/** A value that starts at `target` and springs after it. Mounting starts no animation. */
export function useSpring(target: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  const previous = useRef(target);
  useEffect(() => {
    if (previous.current !== target) springTo(value, target);
    previous.current = target;
  }, [target, value]);
  return value;
}
