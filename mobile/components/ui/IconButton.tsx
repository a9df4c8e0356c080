import type { Ink } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { NewsDot } from './NewsDot';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** The name for screen readers. With `dot`, it should say what is new. */
  label: string;
  variant?: 'outline' | 'primary' | 'soft' | 'plain';
  tone?: Ink;
  dot?: boolean;
}

const inks = { outline: 'text', primary: 'onFill', soft: 'accent', plain: 'quiet' } as const;

export function IconButton({ icon, label, variant = 'outline', tone, dot, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} size={variant === 'primary' ? 24 : 20} tone={tone ?? inks[variant]} />
      {dot && <NewsDot style={styles.dot} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tints, radius, size, shadows }) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  primary: { width: size.control, height: size.control, backgroundColor: colors.accentFill, boxShadow: shadows.glow },
  soft: { backgroundColor: tints.accent },
  plain: {},
  dot: { position: 'absolute', top: 8, right: 9 },
}));
