import { daysFrom, mondayOf } from '@cards/domain/calendar';
import { cardsOnDay } from '@cards/domain/day';
import type { CalendarDate } from '@cards/domain/records';
import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSelect } from '@/hooks/useSelect';
import { makeStyles, useTheme } from '@/hooks/useTheme';

interface DayProps {
  date: CalendarDate;
  onChoose: (date: CalendarDate) => void;
}

export function DateStrip({ date, onChoose }: DayProps) {
  return (
    <Row gap="xs">
      {daysFrom(mondayOf(date), 7).map((day) => (
        <DayPill key={day} date={day} chosen={day === date} onChoose={onChoose} />
      ))}
    </Row>
  );
}

function DayPill({ date, chosen, onChoose }: DayProps & { chosen: boolean }) {
  const styles = useStyles();
  const format = useFormat();
  const { colors } = useTheme();
  const dot = useSelect((view, userId) => {
    const cards = cardsOnDay(view, userId, date);
    if (cards.length === 0) return undefined;
    return cards.every(({ status }) => status === 'done') ? 'green' : 'accent';
  });
  return (
    <Tappable
      aria-label={format.longDate(date)}
      onPress={() => onChoose(date)}
      style={[styles.pill, chosen && styles.chosen]}
    >
      <Text variant="caption" tone={chosen ? 'onFill' : 'quiet'} maxFontSizeMultiplier={1.3}>
        {format.weekday(date)}
      </Text>
      <Text variant="strong" tone={chosen ? 'onFill' : 'text'} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
      <View style={[styles.dot, dot && { backgroundColor: colors[chosen ? 'onFill' : dot] }]} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ panel, colors, space, radius }) => ({
  pill: { ...panel, flex: 1, alignItems: 'center', paddingVertical: space.sm },
  chosen: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  dot: { width: 4, height: 4, borderRadius: radius.round },
}));
