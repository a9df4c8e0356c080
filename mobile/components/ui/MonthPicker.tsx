import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import type { Theme } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { capitalize, dayOf } from '@/services/format';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** All days are 'YYYY-MM-DD'. */
export interface MonthPickerProps {
  value?: string | null;
  min?: string | null;
  max?: string | null;
  /** Days to tint, such as the rest of a card's period. */
  range?: { start: string; end: string } | null;
  onChange: (day: string) => void;
}

const PickerContext = createContext<MonthPickerProps & { month: string }>({ month: '', onChange: () => {} });

const aWeek = Array.from({ length: 7 }, (_, offset) => addDays(parseISO('2024-01-01'), offset));
const NoHeader = () => null;
const gridTheme = ({ colors, size, text }: Theme) => ({
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {} },
  // The library's own day is left with the week numbers.
  'stylesheet.day.basic': {
    base: { minHeight: size.target, justifyContent: 'center' },
    text: { ...text.caption, marginTop: 0 },
    disabledText: { color: colors.quiet },
  },
});

/** The library lays out the weeks. The header and the days are ours, for their names, roles and target sizes. */
export default function MonthPicker(props: MonthPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const theme = useTheme();
  const [month, setMonth] = useState(props.value ?? props.min ?? today);
  const turn = (months: number) => setMonth(dayOf(addMonths(parseISO(month), months)));

  return (
    <PickerContext value={{ ...props, month }}>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label={t('common.calendar.previousMonth')} onPress={() => turn(-1)} />
        <Text aria-live="polite" variant="strong" center style={styles.cell}>
          {capitalize(format.monthYear(month))}
        </Text>
        <IconButton icon="chevron-right" label={t('common.calendar.nextMonth')} onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {[t('common.calendar.weekColumn'), ...aWeek.map(format.weekday)].map((name) => (
          <Text key={name} variant="caption" tone="quiet" center maxFontSizeMultiplier={1.3} style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
      <Calendar
        key={month}
        current={month}
        firstDay={1}
        showWeekNumbers
        customHeader={NoHeader}
        dayComponent={Day}
        theme={gridTheme(theme)}
      />
    </PickerContext>
  );
}

function Day({ date }: { date?: DateData }) {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const { value, min, max, range, month, onChange } = useContext(PickerContext);
  if (!date) return null;

  const day = date.dateString;
  const chosen = day === value;
  const inRange = range && day >= range.start && day <= range.end;
  const inMonth = day.slice(0, 7) === month.slice(0, 7);
  const restingTone = inMonth ? 'text' : 'quiet';
  return (
    <Tappable
      role="radio"
      aria-label={format.longDate(day)}
      aria-checked={chosen}
      disabled={day < (min ?? day) || day > (max ?? day)}
      onPress={() => onChange(day)}
      style={[styles.day, inRange && styles.inRange, day === today && styles.today, chosen && styles.chosen]}
    >
      <Text
        tone={chosen ? 'onFill' : restingTone}
        weight={inMonth ? 'semibold' : 'regular'}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tints, space, radius, size }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { flexDirection: 'row', paddingTop: space.md, paddingBottom: space.sm },
  cell: { flex: 1 },
  day: {
    alignSelf: 'stretch',
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  inRange: { backgroundColor: tints.accent },
  today: { borderWidth: 1, borderColor: colors.accent },
  chosen: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
}));
