import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, Text } from 'react-native';
import type { Ink } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** Overrides `tone`, for colours that users chose. */
  color?: string;
}

/** Decorative: the control around it carries the name. Draws the glyph directly, as the font loads at start-up. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size, width: size, color: color ?? colors[tone] }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), flexShrink: 0, userSelect: 'none' },
});
