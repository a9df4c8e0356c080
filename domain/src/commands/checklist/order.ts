import { generateKeyBetween } from 'fractional-indexing';
import type { ChecklistItem } from '../../records';
import { Refusal } from '../../refusal';
import type { Step, Transaction } from '../transaction';
import { inChecklistOrder } from './append';

/** An item as the API gives it. `order` counts from 0, and is never stored. */
export type OrderedItem = ChecklistItem & { order: number };

export const withOrders = (items: readonly ChecklistItem[]): OrderedItem[] =>
  inChecklistOrder(items).map((item, order) => ({ ...item, order }));

/** A deleted item gets the place that it would have if it were restored. */
export function* withOrder(tx: Transaction, item: ChecklistItem): Step<OrderedItem> {
  const others = (yield* tx.where('checklistItem', 'cardId', item.cardId)).filter(({ id }) => id !== item.id);
  const order = inChecklistOrder([...others, { ...item, deletedAt: null }]).findIndex(({ id }) => id === item.id);
  return { ...item, order };
}

/** The position that moves one of a card's items to this place. Past the end means last. */
export function positionAt(items: readonly ChecklistItem[], itemId: string, order: number): string {
  const others = inChecklistOrder(items).filter(({ id }) => id !== itemId);
  const before = others.slice(0, order).at(-1)?.position;
  // Two phones can give two items the same position, and no key lies between those.
  const after = others.slice(order).find(({ position }) => position !== before)?.position;
  return generateKeyBetween(before, after);
}

/** A malformed key would make every later addition to the list fail. */
export function checkedPosition(position: string): string {
  try {
    generateKeyBetween(position, null);
    if (/^[A-Za-z][0-9A-Za-z]{1,999}$/.test(position)) return position;
  } catch {
    // The library has no test for a key other than to throw on it.
  }
  throw new Refusal('invalid', { field: 'position' });
}
