import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  count?: number;
  tone?: Tone;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionHeading({ title, count, tone = 'accent', actionLabel, onAction }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="overline" tone={tone} style={styles.title}>
        {count === undefined ? title : `${title} · ${count}`}
      </Text>
      {actionLabel && onAction ? (
        <Button variant="plain" compact label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 28 },
  title: { flex: 1 },
  action: { marginRight: -space.sm },
});
