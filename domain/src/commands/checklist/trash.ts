import { command } from '../define';
import { liveCard, visible } from '../guards';
import type { Step } from '../transaction';
import { checkRoom } from './append';
import { type OrderedItem, withOrder } from './order';

export const deleteChecklistItem = command({
  route: 'DELETE /checklist-items/:id',
  summary: 'Take an item off its checklist. It can be restored.',
  input: (s) => s.object({ id: s.id }),
  *run(tx, { id }): Step<OrderedItem> {
    const item = yield* visible(tx, 'checklistItem', id, 'item');
    if (item.deletedAt) return yield* withOrder(tx, item);
    tx.addEvent(yield* liveCard(tx, item.cardId), 'item_removed', { itemId: id, text: item.text });
    return yield* withOrder(tx, tx.put({ ...item, deletedAt: tx.at }));
  },
});

export const restoreChecklistItem = command({
  route: 'POST /checklist-items/:id/restore',
  summary: 'Put a deleted item back in its place.',
  input: (s) => s.object({ id: s.id }),
  *run(tx, { id }): Step<OrderedItem> {
    const item = yield* visible(tx, 'checklistItem', id, 'item');
    if (!item.deletedAt) return yield* withOrder(tx, item);
    const card = yield* liveCard(tx, item.cardId);
    checkRoom(yield* tx.where('checklistItem', 'cardId', card.id), 1);
    tx.addEvent(card, 'item_restored', { itemId: id, text: item.text });
    return yield* withOrder(tx, tx.put({ ...item, deletedAt: null }));
  },
});
