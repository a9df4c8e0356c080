import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Ink } from '@/constants/theme';
import { font, textVariants, type FontWeight, type TextVariant } from '@/constants/typography';
import { makeStyles } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  /** `inherit` is for a span inside other text, and keeps that text's size and colour. */
  variant?: TextVariant | 'inherit';
  tone?: Ink;
  weight?: FontWeight;
  center?: boolean;
  struck?: boolean;
}

export function Text({ variant = 'body', tone, weight, center, struck, style, ...props }: TextProps) {
  const inks = useInkStyles();
  const inherits = variant === 'inherit';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        !inherits && variants[variant],
        (tone || !inherits) && inks[tone ?? 'text'],
        weight && styles[weight],
        center && styles.center,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(textVariants);

const styles = StyleSheet.create({
  regular: { fontFamily: font.regular },
  medium: { fontFamily: font.medium },
  semibold: { fontFamily: font.semibold },
  bold: { fontFamily: font.bold },
  center: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});

const useInkStyles = makeStyles(({ colors }) => ({
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  accent: { color: colors.accent },
  blue: { color: colors.blue },
  green: { color: colors.green },
  amber: { color: colors.amber },
  red: { color: colors.red },
  onFill: { color: colors.onFill },
}));
