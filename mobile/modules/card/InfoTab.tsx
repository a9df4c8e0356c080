import { isLockedFor } from '@cards/domain/commands/cards/lock';
import { type Card, STATUSES } from '@cards/domain/records';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LinkedText } from '@/components/ui/LinkedText';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useMe, useRecord } from '@/hooks/useSelect';
import { CardFacts } from './CardFacts';
import { setStatus } from './setStatus';

export function InfoTab({ card }: { card: Card }) {
  const { t } = useTranslation();
  const frozen = isLockedFor(card, useMe());
  const locker = useRecord('user', card.lockedBy);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: space.lg, paddingBottom: space.xxxl * 2, gap: space.md }}
    >
      <Segments
        label={t('card.status')}
        value={card.status}
        disabled={frozen}
        options={STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
        onChange={(status) => setStatus(card, status)}
      />
      {locker && (
        <Text variant="detail" tone="amber">
          {t('card.lockedBy', { name: locker.name })}
        </Text>
      )}
      {card.description ? <LinkedText>{card.description}</LinkedText> : null}
      <CardFacts card={card} frozen={frozen} />
    </ScrollView>
  );
}
