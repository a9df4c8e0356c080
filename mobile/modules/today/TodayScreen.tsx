import { addDays } from '@cards/domain/calendar';
import { cardsOnDay } from '@cards/domain/day';
import type { CalendarDate } from '@cards/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateSheet } from '@/components/ui/DateSheet';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useSelect } from '@/hooks/useSelect';
import { makeStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { FirstSteps } from '../boards/FirstSteps';
import { CardList } from '../card/CardList';
import { openQuickAdd } from '../quickAdd/QuickAddHost';
import { DateStrip } from './DateStrip';
import { DaySummary } from './DaySummary';

export function TodayScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  // Unset while on today, so that the screen follows midnight.
  const [otherDay, setOtherDay] = useState<CalendarDate>();
  const [choosing, setChoosing] = useState(false);
  const date = otherDay ?? today;
  const show = (day: CalendarDate) => setOtherDay(day === today ? undefined : day);
  const cardIds = useSelect((view, userId) => cardsOnDay(view, userId, date).map(({ id }) => id));
  const hasStage = useSelect((view) => view.all('stage').length > 0);
  const week = t('today.week', { week: format.weekNumber(date) });
  const actions = (
    <>
      <IconButton icon="chevron-left" label={t('today.previous')} onPress={() => show(addDays(date, -1))} />
      <IconButton icon="chevron-right" label={t('today.next')} onPress={() => show(addDays(date, 1))} />
    </>
  );
  const nothing = (
    <EmptyNotice
      icon="sun"
      title={t('today.empty')}
      actionLabel={t('today.addCard')}
      onAction={() => openQuickAdd({ date })}
    />
  );
  return (
    <Screen
      header={
        <Header
          overline={date === today ? `${t('common.today')} · ${week}` : week}
          title={format.shortDay(date)}
          titleActionLabel={t('today.chooseDay')}
          onTitlePress={() => setChoosing(true)}
          actions={actions}
        />
      }
    >
      <View style={styles.top}>
        <DateStrip date={date} onChoose={show} />
        <DaySummary date={date} onBackToToday={() => show(today)} />
      </View>
      <CardList cardIds={cardIds} empty={hasStage ? nothing : <FirstSteps />} />
      {choosing && (
        <DateSheet title={t('today.chooseDay')} value={date} onChange={show} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  top: { paddingHorizontal: size.gutter, paddingBottom: space.md, gap: space.md },
}));
