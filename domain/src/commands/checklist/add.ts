import { Refusal } from '../../refusal';
import type { Card, ChecklistItem } from '../../records';
import { command } from '../define';
import { liveCard, newId } from '../guards';
import type { Step, Transaction } from '../transaction';
import { appendItems } from './append';
import { type OrderedItem, withOrder, withOrders } from './order';

function* addItems(tx: Transaction, card: Card, texts: string[], ids?: string[]): Step<ChecklistItem[]> {
  const items = appendItems(tx, card, yield* tx.where('checklistItem', 'cardId', card.id), texts, ids);
  if (!items[0]) throw new Refusal('required', { field: 'texts' });
  tx.addEvent(card, 'items_added', { count: items.length, firstText: items[0].text });
  return items;
}

export const addChecklistItem = command({
  route: 'POST /cards/:cardId/checklist',
  summary: "Add an item at the end of a card's checklist.",
  creates: true,
  input: (s) => s.object({ id: s.id.optional(), cardId: s.id, text: s.string() }),
  *run(tx, { id, cardId, text }): Step<OrderedItem> {
    const card = yield* liveCard(tx, cardId);
    const [item] = yield* addItems(tx, card, [text], [yield* newId(tx, 'checklistItem', id)]);
    return yield* withOrder(tx, item as ChecklistItem);
  },
});

export const addChecklistItems = command({
  route: 'POST /cards/:cardId/checklist/bulk',
  summary: "Add several items at the end of a card's checklist: all of them, or none.",
  creates: true,
  input: (s) => s.object({ cardId: s.id, texts: s.array(s.string()) }),
  *run(tx, { cardId, texts }): Step<{ items: OrderedItem[]; next: null }> {
    const added = yield* addItems(tx, yield* liveCard(tx, cardId), texts);
    const all = withOrders(yield* tx.where('checklistItem', 'cardId', cardId));
    return { items: all.slice(-added.length), next: null };
  },
});
