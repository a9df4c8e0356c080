import { blend } from './contrast';
import { radius, size, space } from './layout';
import { font, textVariants } from './typography';

const lightColors = {
  page: '#FAFAFA',
  surface: '#FFFFFF',
  inset: '#F3F4F6',
  outline: '#E2E8F0',
  text: '#111827',
  quiet: '#4B5563',
  accent: '#4F46E5',
  blue: '#1D4ED8',
  green: '#047857',
  amber: '#92400E',
  red: '#B91C1C',
  amberBar: '#D97706',
  /** Fills that carry `onFill` text, the same in both themes. */
  accentFill: '#4F46E5',
  dangerFill: '#B91C1C',
  onFill: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.5)',
  /** Over a blur; opaque enough to keep text readable where there is none. */
  glass: 'rgba(255, 255, 255, 0.92)',
  /** Behind a full-screen photo. */
  backdrop: '#000000',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  page: '#121215',
  surface: '#1C1C21',
  inset: '#26262B',
  outline: '#2B2B32',
  text: '#E4E4E7',
  quiet: '#A1A1AA',
  accent: '#A5B4FC',
  blue: '#60A5FA',
  green: '#34D399',
  amber: '#FBBF24',
  red: '#F87171',
  amberBar: '#FBBF24',
  scrim: 'rgba(0, 0, 0, 0.65)',
  glass: 'rgba(28, 28, 33, 0.92)',
};

const tones = ['quiet', 'accent', 'blue', 'green', 'amber', 'red'] as const;

/** A colour with a meaning. Each reads at 4.5:1 on a surface and on its own tint. */
export type Tone = (typeof tones)[number];
/** What text and icons can be drawn in. */
export type Ink = Tone | 'text' | 'onFill';

function buildTheme(scheme: 'light' | 'dark', colors: typeof lightColors) {
  const shadows = {
    card: scheme === 'light' ? '0 4px 12px rgba(17, 24, 39, 0.05)' : undefined,
    floating: `0 8px 24px rgba(0, 0, 0, ${scheme === 'light' ? 0.14 : 0.45})`,
    glow: '0 4px 14px rgba(79, 70, 229, 0.4)',
  };
  const tintOf = (tone: Tone) => [tone, blend(colors[tone], colors.surface, 0.11)];
  return {
    scheme,
    colors,
    /** Opaque, so that a badge also reads on top of a photo. */
    tints: Object.fromEntries(tones.map(tintOf)) as Record<Tone, string>,
    shadows,
    /** Spread into a style for an outlined row or card. */
    panel: {
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderWidth: 1,
      borderRadius: radius.row,
      boxShadow: shadows.card,
    },
    space,
    radius,
    size,
    font,
    text: textVariants,
  };
}

export const themes = { light: buildTheme('light', lightColors), dark: buildTheme('dark', darkColors) };

export type Theme = ReturnType<typeof buildTheme>;
