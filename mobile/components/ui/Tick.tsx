import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { springTo } from '@/services/motion';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface TickMarkProps {
  checked: boolean;
  /** Round completes work; square selects. */
  shape?: 'round' | 'square';
}

/** Only the drawing, for a row that is itself the checkbox. */
export function TickMark({ checked, shape = 'round', springs }: TickMarkProps & { springs?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], checked && styles.checked]}>
      {checked && (springs ? <SpringingCheck /> : <Icon name="check" size={16} tone="onFill" />)}
    </View>
  );
}

function SpringingCheck() {
  const [scale] = useState(() => new Animated.Value(0.4));
  useEffect(() => springTo(scale, 1), [scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Icon name="check" size={16} tone="onFill" />
    </Animated.View>
  );
}

interface TickProps extends TickMarkProps, Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  onChange: (checked: boolean) => void;
}

export function Tick({ checked, shape, label, onChange, style, ...props }: TickProps) {
  const styles = useStyles();
  // Only the tick that was pressed animates, not those that scroll into view or into a recycled row.
  const [pressedLabel, setPressedLabel] = useState<string>();
  function toggle() {
    setPressedLabel(label);
    onChange(!checked);
  }
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      {...props}
      style={[styles.target, style]}
    >
      <TickMark checked={checked} shape={shape} springs={pressedLabel === label} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  target: { minWidth: size.target, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.quiet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.round },
  square: { borderRadius: 9 },
  checked: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
}));
