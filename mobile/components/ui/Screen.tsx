import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/layout';
import { useTabBarClearance } from '@/hooks/useTabBar';
import { makeStyles } from '@/hooks/useTheme';
import { ActionBar } from './ActionBar';
import { AboveKeyboard } from './keyboard';

interface ScreenProps {
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Goes in an `ActionBar`, above the keyboard. */
  footer?: ReactNode;
  /** Scrolls, with gutters and gaps. Without it the content fills the frame edge to edge, as a list needs. */
  scroll?: boolean;
  /** Uses the window's whole width, for boards and timelines. */
  wide?: boolean;
  /** Lets scrolling content clear the tab bar. */
  underTabBar?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Screen({ header, footer, scroll, wide, underTabBar, testID, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const width = !wide && styles.column;
  const paddingBottom = underTabBar ? tabBarClearance : space.xxl + (footer ? 0 : insets.bottom);
  return (
    <View
      role="main"
      testID={testID}
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <AboveKeyboard style={styles.fill}>
        {header ? <View style={width}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, width, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, width]}>{children}</View>
        )}
        {footer ? <ActionBar>{footer}</ActionBar> : null}
      </AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: size.gutter, paddingTop: space.xs },
}));
