import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TickMark } from './Tick';

export interface ChoiceRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  disabled?: boolean;
  checked: boolean;
  multiple?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ label, hint, icon, leading, disabled, checked, multiple, onPress }: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      aria-label={hint ? `${label}, ${hint}` : label}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {leading ?? (icon && <Icon name={icon} size={18} tone="quiet" />)}
      <View style={styles.words}>
        <Text weight={checked ? 'semibold' : 'medium'}>{label}</Text>
        {hint ? (
          <Text variant="detail" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      <TickMark checked={checked} shape={multiple ? 'square' : 'round'} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ panel, space, size }) => ({
  row: {
    ...panel,
    boxShadow: undefined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
}));
