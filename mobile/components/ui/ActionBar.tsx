import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { useKeyboardHeight } from './keyboard';

/** A row of buttons or an input along the bottom edge, clear of the home bar. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardHeight() > 0;
  return (
    <View style={[styles.bar, { paddingBottom: typing ? space.md : Math.max(bottom, space.md) }]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: size.gutter,
  },
}));
