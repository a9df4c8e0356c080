import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { progressAccess, toPercent } from './progress';
import { Text } from './Text';

interface RingProps {
  /** From 0 to 1. */
  value: number;
  /** The name for screen readers. */
  label: string;
  /** Written in the middle, such as "7/12". */
  text?: string;
  size?: number;
  tone?: Tone;
}

export function Ring({ value, label, text, size = 44, tone = 'accent' }: RingProps) {
  const { colors } = useTheme();
  const large = size >= 72;
  return (
    <View {...progressAccess(value, label)} style={{ width: size, height: size }}>
      <CircularProgress
        size={size}
        width={large ? 8 : 4}
        fill={toPercent(value)}
        rotation={0}
        lineCap="round"
        tintColor={colors[tone]}
        backgroundColor={colors.outline}
      />
      <View style={styles.middle}>
        <Text variant={large ? 'title' : 'caption'} weight="bold" allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
