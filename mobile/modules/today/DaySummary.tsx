import { cardsOnDay } from '@cards/domain/day';
import type { CalendarDate } from '@cards/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Ring } from '@/components/ui/Ring';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSelect } from '@/hooks/useSelect';
import { useToday } from '@/hooks/useToday';
import { PickSheet } from './PickSheet';

export function DaySummary({ date, onBackToToday }: { date: CalendarDate; onBackToToday: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const { done, total } = useSelect((view, userId) => {
    const cards = cardsOnDay(view, userId, date);
    return { done: cards.filter(({ status }) => status === 'done').length, total: cards.length };
  });
  const label = t('today.progress', { done, total });
  const pick = date === today ? t('today.pick') : t('today.pickFor', { day: format.dayMonth(date) });
  return (
    <Row gap="sm" wrap>
      {total > 0 && (
        <>
          <Ring value={done / total} label={label} text={`${done}/${total}`} />
          <Text variant="strong" style={{ flexGrow: 1 }}>
            {label}
          </Text>
        </>
      )}
      {date >= today && (
        <Button compact variant="soft" icon="plus-circle" label={pick} onPress={() => setPicking(true)} />
      )}
      {date !== today && <Button compact variant="plain" label={t('today.backToToday')} onPress={onBackToToday} />}
      {picking && <PickSheet date={date} title={pick} onClose={() => setPicking(false)} />}
    </Row>
  );
}
