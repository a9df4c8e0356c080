import { View, type StyleProp, type ViewStyle } from 'react-native';
import { readableOnTint } from '@/constants/contrast';
import type { Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** A label's own #RRGGBB colour, in place of `tone`. */
  color?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'quiet', color, icon, style }: BadgeProps) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { text, fill } = color
    ? readableOnTint(color, colors.surface, colors.text)
    : { text: colors[tone], fill: tints[tone] };
  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="caption" weight="semibold" numberOfLines={1} style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
}));
