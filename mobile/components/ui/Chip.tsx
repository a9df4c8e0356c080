import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onRemove?: () => void;
  'aria-label'?: string;
}

export function Chip({ label, icon, selected, disabled, onPress, onRemove, 'aria-label': name = label }: ChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  const bodyStyle = [styles.body, onRemove && styles.beforeRemove];
  // A browser calls a button that is on "pressed"; phones call it "selected".
  const state = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected };
  const content = (
    <>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );
  return (
    <View style={[styles.chip, selected && styles.selected]}>
      {onPress ? (
        <Tappable aria-label={name} {...state} disabled={disabled} onPress={onPress} style={bodyStyle}>
          {content}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {onRemove && (
        <IconButton
          icon="x"
          variant="plain"
          tone={tone}
          label={t('common.removeNamed', { name: label })}
          disabled={disabled}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tints, space, radius, size }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: tints.accent, borderColor: tints.accent },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.md,
  },
  beforeRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
}));
