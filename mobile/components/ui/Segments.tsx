import { useState } from 'react';
import { Animated, View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import { useSpring } from '@/hooks/useSpring';
import { makeStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A segmented switch: one choice out of two to four. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  // A segment is as wide as its word needs, and wraps at large text sizes, so the thumb follows measured frames.
  const [frames, setFrames] = useState<Record<string, LayoutRectangle>>({});
  const frame = frames[value];

  function choose(next: Value) {
    if (next === value) return;
    haptics.light();
    onChange(next);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {frame && <Thumb frame={frame} faded={disabled} />}
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => choose(option.value)}
            onLayout={({ nativeEvent: { layout } }) => setFrames((known) => ({ ...known, [option.value]: layout }))}
            style={[styles.segment, options.length === 2 && styles.half]}
          >
            {chosen && !frame && <View style={styles.thumb} />}
            <Text
              variant="label"

              tone={chosen ? 'onFill' : 'quiet'}
              center
              style={styles.label}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

function Thumb({ frame: { x, y, width, height }, faded }: { frame: LayoutRectangle; faded?: boolean }) {
  const styles = useStyles();
  const translateX = useSpring(x);
  return (
    <Animated.View style={[styles.slot, { top: y, width, height, transform: [{ translateX }] }, faded && styles.faded]}>
      <View style={styles.thumb} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 1,
    backgroundColor: colors.inset,
    borderRadius: radius.button,
    boxShadow: `inset 0 0 0 1px ${colors.outline}`,
  },
  slot: { position: 'absolute', left: 0 },
  half: { flexBasis: 0 },
  faded: { opacity: 0.6 },
  thumb: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 3,
    right: 3,
    borderRadius: radius.button - 4,
    backgroundColor: colors.accentFill,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  label: { position: 'relative' },
}));
