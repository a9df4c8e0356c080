import type { CardEvent } from '@cards/domain/events';
import type { Comment } from '@cards/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { LinkedText } from '@/components/ui/LinkedText';
import { PendingBadge } from '@/components/ui/PendingBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePending, useRecord, useSelect } from '@/hooks/useSelect';
import { makeStyles } from '@/hooks/useTheme';
import { eventValues } from './eventValues';

export function EventLine({ event }: { event: CardEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const actor = useRecord('user', event.actorId);
  const values = useSelect((view) => eventValues(event, view, t, format));
  // A newer server may send a type that this app has no words for.
  const sentence = t(`activity.${event.type}`, { ...values, defaultValue: '' });
  if (!sentence) return null;
  return (
    <Text
      variant="detail"
      tone="quiet"
      style={styles.event}
    >{`${actor?.name ?? ''} ${sentence} · ${format.moment(event.createdAt)}`}</Text>
  );
}

export function CommentBubble({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const author = useRecord('user', comment.authorId);
  const pending = usePending(comment.id);
  return (
    <View style={styles.comment}>
      <Avatar name={author?.name} />
      <View style={styles.bubble}>
        <Row gap="sm" wrap>
          <Text variant="label">{author?.name}</Text>
          <Text variant="caption" tone="quiet">
            {format.moment(comment.createdAt)}
          </Text>
          {pending && <PendingBadge />}
        </Row>
        {comment.deletedAt ? (
          <Text tone="quiet">{t('activity.commentDeleted')}</Text>
        ) : (
          <LinkedText>{comment.body}</LinkedText>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ panel, space }) => ({
  event: { paddingVertical: space.xs },
  comment: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, paddingVertical: space.xs },
  bubble: { ...panel, flex: 1, padding: space.md, gap: space.xs },
}));
