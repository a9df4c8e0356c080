import '@/services/i18n';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { themes, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';
import { themeChoice } from '@/services/appearance';
import { usePreference } from '@/services/preferences';
import { NavigationTheme } from './navigation';
import { ConfirmHost } from './ui/ConfirmHost';
import { KeyboardRoot } from './ui/keyboard';
import { OverlayHost } from './ui/Overlay';
import { ToastHost } from './ui/ToastHost';

/** Sheets are drawn from here, so a provider that they need goes around this component, not inside it. */
export function Providers({ children }: { children: ReactNode }) {
  const theme = useChosenTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardRoot>
          <ThemeContext value={theme}>
            <NavigationTheme>
              <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
              <OverlayHost>{children}</OverlayHost>
              <ConfirmHost />
              <ToastHost />
            </NavigationTheme>
          </ThemeContext>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function useChosenTheme(): Theme {
  const choice = usePreference(themeChoice);
  const system = useColorScheme();
  const theme = (choice === 'system' ? system : choice) === 'dark' ? themes.dark : themes.light;

  // What the platform draws (pickers, scroll bars, the window behind the app) follows the choice too.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = theme.scheme;
  }, [theme]);

  return theme;
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
