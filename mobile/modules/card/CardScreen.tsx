import { isLockedFor } from '@cards/domain/commands/cards/lock';
import { STATUSES } from '@cards/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Header } from '@/components/ui/Header';
import { LinkedText } from '@/components/ui/LinkedText';
import { LoadingNotice } from '@/components/ui/LoadingNotice';
import { PendingBadge } from '@/components/ui/PendingBadge';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useMe, usePending, useRecord } from '@/hooks/useSelect';
import { useSyncStatus } from '@/hooks/useSession';
import { CardFacts } from './CardFacts';
import { setStatus } from './setStatus';

export function CardScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const card = useRecord('card', id);
  const collection = useRecord('collection', card?.collectionId);
  const locker = useRecord('user', card?.lockedBy);
  const pending = usePending(id);
  const loaded = useSyncStatus('loaded');
  if (!card || card.deletedAt) {
    return (
      <Screen scroll header={<Header back title={t('common.appName')} />}>
        {loaded ? <EmptyNotice icon="search" title={t('card.gone')} /> : <LoadingNotice />}
      </Screen>
    );
  }
  const overline = [card.number && `#${card.number}`, collection?.title].filter(Boolean).join(' · ');
  return (
    <Screen
      scroll
      header={<Header back overline={overline} title={card.title} actions={pending && <PendingBadge />} />}
    >
      <Segments
        label={t('card.status')}
        value={card.status}
        disabled={isLockedFor(card, me)}
        options={STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
        onChange={(status) => setStatus(card, status)}
      />
      {locker && (
        <Text variant="detail" tone="amber">
          {t('card.lockedBy', { name: locker.name })}
        </Text>
      )}
      {card.description ? <LinkedText>{card.description}</LinkedText> : null}
      <CardFacts card={card} frozen={isLockedFor(card, me)} />
    </Screen>
  );
}
