import { spansDay } from './calendar';
import type { CalendarDate, Card, Placement, PlanEntry } from './records';

/** Whose day a card is on by its dates: its resources, or else its creator. */
export const assigneesOf = (card: Card): string[] =>
  card.resourceIds.length > 0 ? card.resourceIds : [card.createdBy];

export const isOnDayByDates = (card: Card, userId: string, date: CalendarDate): boolean =>
  spansDay(card, date) && assigneesOf(card).includes(userId);

export function placementOf(card: Card, picks: readonly PlanEntry[], userId: string): Placement {
  const live = !card.deletedAt;
  const dated = live && assigneesOf(card).includes(userId);
  return {
    startDate: dated ? card.startDate : null,
    endDate: dated ? card.endDate : null,
    picks: picks.filter((pick) => live && pick.userId === userId).map((pick) => pick.date),
  };
}
