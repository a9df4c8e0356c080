import { ActivityIndicator } from 'react-native';
import type { Ink } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const inks = {
  primary: 'onFill',
  secondary: 'text',
  soft: 'accent',
  danger: 'onFill',
  plain: 'accent',
} satisfies Record<string, Ink>;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof inks;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps focus. */
  busy?: boolean;
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  compact,
  grow,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = inks[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[styles.button, compact && styles.compact, styles[variant], grow && styles.grow, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} size={18} tone={ink} />}
      <Text variant={compact ? 'label' : 'strong'} tone={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tints, space, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  grow: { flex: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderColor: colors.outline },
  soft: { backgroundColor: tints.accent },
  danger: { backgroundColor: colors.dangerFill },
  plain: { paddingHorizontal: space.sm },
}));
