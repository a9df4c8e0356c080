import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { PendingBadge } from '@/components/ui/PendingBadge';
import { Row } from '@/components/ui/Row';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { statusLook } from '@/constants/status';
import { useFormat } from '@/hooks/useFormat';
import { usePending, useRecord } from '@/hooks/useSelect';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { setStatus } from './setStatus';

/** Reads its own card, so that a tick redraws this row alone. */
export function CardRow({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const card = useRecord('card', cardId);
  const collection = useRecord('collection', card?.collectionId);
  const pending = usePending(cardId);
  if (!card) return null;
  const done = card.status === 'done';
  const details = [collection?.title, card.plannedHours > 0 && format.hours(card.plannedHours)].filter(Boolean);
  return (
    <View style={styles.row}>
      <Tick
        checked={done}
        label={t('today.finish', { title: card.title })}
        onChange={() => setStatus(card, done ? 'todo' : 'done')}
      />
      <View style={[styles.stripe, { backgroundColor: colors[statusLook[card.status].tone] }]} />
      <Tappable feedback="dim" style={styles.body} onPress={() => router.push(`/card/${cardId}`)}>
        <Text variant="strong" numberOfLines={2} struck={done} tone={done ? 'quiet' : 'text'}>
          {card.title}
        </Text>
        {details.length > 0 && (
          <Text variant="detail" tone="quiet" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        )}
        <Row gap="xs" wrap>
          <StatusBadge status={card.status} detail={card.blockedReason ?? undefined} />
          {card.locked && <Badge icon="lock" label={t('card.locked')} />}
          {pending && <PendingBadge />}
        </Row>
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles(({ panel, space, radius }) => ({
  row: { ...panel, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, marginBottom: space.sm },
  stripe: { width: 3, alignSelf: 'stretch', marginVertical: space.md, borderRadius: radius.round },
  body: { flex: 1, gap: 2, padding: space.md },
}));
