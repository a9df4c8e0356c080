import { Animated, View } from 'react-native';
import { useSpring } from '@/hooks/useSpring';
import { makeStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { FactRow, type FactRowProps } from './FactRow';

interface ToggleRowProps extends Pick<FactRowProps, 'label' | 'icon' | 'hint' | 'disabled' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a far larger target than the platform's own. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps) {
  const styles = useStyles();
  const translateX = useSpring(value ? 20 : 0);
  function toggle() {
    haptics.light();
    onChange(!value);
  }
  return (
    <FactRow {...row} role="switch" aria-checked={value} onPress={toggle}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.knob, value && styles.knobOn, { transform: [{ translateX }] }]} />
      </View>
    </FactRow>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.quiet,
    backgroundColor: colors.inset,
  },
  trackOn: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  knob: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.quiet },
  knobOn: { backgroundColor: colors.onFill },
}));
