import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/layout';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Lays its children side by side, centred on one line. */
export function Row({ gap = 'sm', wrap, style, ...props }: RowProps) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, { gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
