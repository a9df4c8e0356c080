import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Declares a file's styles. The hook that it returns builds them once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = new Map<Theme, T>();
  function sheetFor(theme: Theme): T {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
