import { stableId } from './ids';
import { isOnDayByDates } from './placement';
import type { CalendarDate, Card } from './records';
import type { Reader } from './store';
import { compareText } from './text';

export const dayOrderId = (userId: string, date: CalendarDate): string => stableId('dayOrder', userId, date);

/** The cards on a user's day: in the user's own order, and then the oldest first. */
export function cardsOnDay(reader: Reader, userId: string, date: CalendarDate): Card[] {
  const picks = reader.where('planEntry', 'date', date).filter((pick) => pick.userId === userId);
  const picked = new Set(picks.map((pick) => pick.cardId));
  const order = reader.get('dayOrder', dayOrderId(userId, date))?.cardIds ?? [];
  const placeOf = ({ id }: Card) => (order.includes(id) ? order.indexOf(id) : order.length);
  return reader
    .all('card')
    .filter((card) => !card.deletedAt && (isOnDayByDates(card, userId, date) || picked.has(card.id)))
    .sort((a, b) => placeOf(a) - placeOf(b) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));
}
