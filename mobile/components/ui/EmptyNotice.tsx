import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  actionLabel?: string;
  onAction?: () => void;
}

export function EmptyNotice({ icon, title, message, tone = 'accent', actionLabel, onAction }: EmptyNoticeProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View style={styles.box}>
      <View style={[styles.disc, { backgroundColor: tints[tone] }]}>
        <Icon name={icon} size={24} tone={tone} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" center>
          {title}
        </Text>
        {message ? (
          <Text variant="detail" tone="quiet" center>
            {message}
          </Text>
        ) : null}
      </View>
      {actionLabel && onAction ? <Button variant="soft" label={actionLabel} onPress={onAction} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  box: {
    alignItems: 'center',
    gap: space.md,
    padding: space.xxl,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  disc: { padding: 14, borderRadius: radius.round },
  words: { gap: space.xs, alignSelf: 'stretch' },
}));
