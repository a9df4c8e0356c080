import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { progressAccess, toPercent } from './progress';

interface BarProps {
  /** From 0 to 1; more than 1 draws a full bar. */
  value: number;
  label: string;
  tone?: Tone;
}

export function Bar({ value, label, tone = 'accent' }: BarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = tone === 'amber' ? colors.amberBar : colors[tone];
  return (
    <View {...progressAccess(value, label)} style={styles.track}>
      <View style={[styles.fill, { width: `${toPercent(value)}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.outline },
  fill: { height: 8, borderRadius: radius.round },
}));
