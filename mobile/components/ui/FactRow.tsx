import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import type { Ink } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface FactRowProps extends Omit<TappableProps, 'style' | 'children'> {
  label: string;
  icon?: IconName;
  /** A second line under the label. */
  hint?: string;
  value?: string | null;
  /** Shown in the accent colour while there is no value, such as "Add". */
  placeholder?: string;
  /** Colours the icon and the label. */
  tone?: Ink;
  trailingIcon?: IconName;
  /** Drawn in place of `value`, which is then only read aloud. */
  children?: ReactNode;
}

export function FactRow({
  label,
  icon,
  hint,
  value,
  placeholder,
  tone,
  trailingIcon,
  children,
  onPress,
  ...props
}: FactRowProps) {
  const shown = value || placeholder;
  const content = (
    <>
      {icon && <Icon name={icon} size={18} tone={tone ?? 'quiet'} />}
      <View style={styles.pair}>
        <View style={[styles.label, hint ? styles.hinted : undefined]}>
          <Text tone={tone ?? (shown || children ? 'quiet' : 'text')}>{label}</Text>
          {hint ? (
            <Text variant="detail" tone="quiet">
              {hint}
            </Text>
          ) : null}
        </View>
        <View style={styles.value}>
          {children ||
            (shown ? (
              <Text variant="strong" tone={value ? 'text' : 'accent'} style={styles.valueText}>
                {shown}
              </Text>
            ) : null)}
        </View>
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone="quiet" />}
    </>
  );
  if (!onPress)
    return (
      <View testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Tappable
      feedback="dim"
      aria-label={[label, shown, hint].filter(Boolean).join(', ')}
      onPress={onPress}
      {...props}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 50, paddingVertical: space.sm },
  // A value that does not fit beside its label moves under it.
  pair: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  label: { maxWidth: '100%' },
  hinted: { flexGrow: 100, flexBasis: '50%' },
  value: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  valueText: { flexShrink: 1, textAlign: 'right' },
});
