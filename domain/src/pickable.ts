import { rangeOf } from './calendar';
import { isOnDayByDates } from './placement';
import type { CalendarDate, Card } from './records';
import type { Reader } from './store';
import { compareText } from './text';

export const PICK_GROUPS = ['leftOpen', 'inProgress', 'overdue', 'unplanned', 'comingUp'] as const;
export type PickGroup = (typeof PICK_GROUPS)[number];

function groupOf(card: Card, picks: CalendarDate[], today: CalendarDate): PickGroup {
  const range = rangeOf(card);
  const plannedAhead = picks.some((date) => date >= today) || (!!range && range.last >= today);
  if (picks.length > 0 && !plannedAhead) return 'leftOpen';
  if (card.status === 'in_progress') return 'inProgress';
  if (range && range.last < today) return 'overdue';
  return plannedAhead ? 'comingUp' : 'unplanned';
}

/**
 * The open cards that a user can pick for a day, their own and unassigned ones first. A pick for that day itself does
 * not count, so that a card stays in its place when it is ticked.
 */
export function pickableCards(reader: Reader, userId: string, date: CalendarDate, today: CalendarDate) {
  const groups: Record<PickGroup, Card[]> = { leftOpen: [], inProgress: [], overdue: [], unplanned: [], comingUp: [] };
  for (const card of reader.all('card')) {
    if (card.deletedAt || card.status === 'done' || isOnDayByDates(card, userId, date)) continue;
    const picks = reader
      .where('planEntry', 'cardId', card.id)
      .filter((pick) => pick.userId === userId && pick.date !== date);
    groups[
      groupOf(
        card,
        picks.map((pick) => pick.date),
        today,
      )
    ].push(card);
  }
  const isOthers = ({ resourceIds }: Card) => Number(resourceIds.length > 0 && !resourceIds.includes(userId));
  for (const cards of Object.values(groups))
    cards.sort((a, b) => isOthers(a) - isOthers(b) || compareText(a.createdAt, b.createdAt));
  return groups;
}
