import { cardsOnDay } from '@cards/domain/day';
import type { CalendarDate } from '@cards/domain/records';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Ring } from '@/components/ui/Ring';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSelect } from '@/hooks/useSelect';

export function DaySummary({ date, onBackToToday }: { date: CalendarDate; onBackToToday?: () => void }) {
  const { t } = useTranslation();
  const { done, total } = useSelect((view, userId) => {
    const cards = cardsOnDay(view, userId, date);
    return { done: cards.filter(({ status }) => status === 'done').length, total: cards.length };
  });
  const label = t('today.progress', { done, total });
  return (
    <Row gap="md" wrap>
      {total > 0 && (
        <>
          <Ring value={done / total} label={label} text={`${done}/${total}`} />
          <Text variant="strong">{label}</Text>
        </>
      )}
      {onBackToToday && <Button compact variant="soft" label={t('today.backToToday')} onPress={onBackToToday} />}
    </Row>
  );
}
