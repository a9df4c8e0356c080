import { generateNKeysBetween } from 'fractional-indexing';
import { LIMITS } from '../../limits';
import type { Card, ChecklistItem } from '../../records';
import { Refusal } from '../../refusal';
import { compareText, requiredLine } from '../../text';
import { partOf, type Transaction } from '../transaction';

export const inChecklistOrder = (items: readonly ChecklistItem[]): ChecklistItem[] =>
  items
    .filter((item) => !item.deletedAt)
    .sort((a, b) => compareText(a.position, b.position) || compareText(a.id, b.id));

export function checkRoom(present: readonly ChecklistItem[], count: number): void {
  if (present.filter((item) => !item.deletedAt).length + count > LIMITS.checklistItems) {
    throw new Refusal('too_many', { field: 'checklist', limit: LIMITS.checklistItems });
  }
}

/** Adds unticked items after the card's present ones. Ids that are not given are derived from the command. */
export function appendItems(
  tx: Transaction,
  card: Card,
  present: readonly ChecklistItem[],
  texts: readonly string[],
  ids: readonly string[] = [],
): ChecklistItem[] {
  const items = inChecklistOrder(present);
  checkRoom(items, texts.length);
  const positions = generateNKeysBetween(items.at(-1)?.position, null, texts.length);
  return texts.map((text, index) =>
    tx.put({
      kind: 'checklistItem',
      ...partOf(card, ids[index] ?? tx.deriveId('item', card.id, String(index))),
      text: requiredLine(text, 'text', LIMITS.title),
      done: false,
      position: positions[index] as string,
      doneBy: null,
      doneAt: null,
      deletedAt: null,
      ...tx.freshStamps(),
    }),
  );
}
