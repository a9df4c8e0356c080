import { addDays, mondayOf, nextWorkingDay, rangeOf } from '@cards/domain/calendar';
import { assigneesOf } from '@cards/domain/placement';
import type { AnyRecord, CalendarDate, Card } from '@cards/domain/records';
import type { Reader } from '@cards/domain/store';

/** The cards that are on one of a user's days from `first` to `last`. */
function cardsOnDays(reader: Reader, userId: string, first: CalendarDate, last: CalendarDate): Card[] {
  const picks = reader.where('planEntry', 'userId', userId).filter(({ date }) => first <= date && date <= last);
  const picked = new Set(picks.map((pick) => pick.cardId));
  return reader.all('card').filter((card) => {
    if (card.deletedAt) return false;
    const range = assigneesOf(card).includes(userId) && rangeOf(card);
    return picked.has(card.id) || (!!range && range.first <= last && first <= range.last);
  });
}

const SMALL_KINDS = ['workspace', 'user', 'role', 'board', 'stage', 'share', 'label', 'fieldDef'] as const;
const ROW_PARTS = ['checklistItem', 'fieldValue', 'readMark', 'notice'] as const;
const COMMENTS_PER_ROW = 20;

/** Enough to draw Today, now or on the next working day, whatever the size of the workspace. */
export function firstScreenOf(reader: Reader, userId: string, today: CalendarDate): AnyRecord[] {
  const monday = mondayOf(today);
  const openPicks = reader
    .where('planEntry', 'userId', userId)
    .filter((pick) => pick.date >= monday || reader.get('card', pick.cardId)?.status !== 'done');
  const dotted = cardsOnDays(reader, userId, monday, addDays(today, 7));
  const rows = cardsOnDays(reader, userId, today, nextWorkingDay(today));
  const records: (AnyRecord | undefined)[] = [
    ...SMALL_KINDS.flatMap((kind): readonly AnyRecord[] => reader.all(kind)),
    ...reader.all('dayOrder').filter(({ date }) => date >= today),
    ...reader.where('timeEntry', 'userId', userId).filter(({ end }) => !end),
    ...openPicks.flatMap((pick) => [pick, reader.get('card', pick.cardId)]),
    ...dotted.flatMap((card) => [card, reader.get('collection', card.collectionId)]),
    ...rows.flatMap(({ id }) => ROW_PARTS.flatMap((kind): readonly AnyRecord[] => reader.where(kind, 'cardId', id))),
    ...rows.flatMap(({ id }) => reader.where('comment', 'cardId', id).slice(-COMMENTS_PER_ROW)),
  ];
  return Array.from(new Set(records)).filter((record) => !!record);
}
