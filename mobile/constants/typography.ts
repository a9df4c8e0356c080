import { Platform, type TextStyle } from 'react-native';

// A browser paints with the fallback until Outfit has arrived.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

/** One family for each weight: Android ignores `fontWeight` on a loaded font. */
export const font = {
  regular: family('Outfit_400Regular'),
  medium: family('Outfit_500Medium'),
  semibold: family('Outfit_600SemiBold'),
  bold: family('Outfit_700Bold'),
};

export const textVariants = {
  display: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: font.bold, fontSize: 12, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type FontWeight = keyof typeof font;
export type TextVariant = keyof typeof textVariants;
