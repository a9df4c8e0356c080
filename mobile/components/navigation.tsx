// The only file that imports @react-navigation, which later versions of expo-router replace.
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';

export type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
export { useIsFocused, usePreventRemove } from '@react-navigation/native';

/** Gives the navigators our colours, so that no white shows between two dark screens. */
export function NavigationTheme({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const ours = {
    primary: colors.accent,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.outline,
  };
  return <ThemeProvider value={{ ...base, colors: { ...base.colors, ...ours } }}>{children}</ThemeProvider>;
}
