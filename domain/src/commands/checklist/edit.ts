import { LIMITS } from '../../limits';
import type { Card, ChecklistItem } from '../../records';
import { requiredLine } from '../../text';
import { command } from '../define';
import { liveCard, visible } from '../guards';
import { mergeEdit, reportOverwrites } from '../lastWrite';
import type { Step, Transaction } from '../transaction';
import { checkedPosition, type OrderedItem, positionAt, withOrder } from './order';

function saveItem(tx: Transaction, card: Card, before: ChecklistItem, after: ChecklistItem): ChecklistItem {
  const { id: itemId, text, done } = after;
  if (text !== before.text) tx.addEvent(card, 'item_edited', { itemId, from: before.text, to: text });
  if (done === before.done) return tx.put(after);
  tx.addEvent(card, done ? 'item_ticked' : 'item_unticked', { itemId, text });
  return tx.put({ ...after, doneBy: done ? tx.actor.id : null, doneAt: done ? tx.at : null });
}

export const editChecklistItem = command({
  route: 'PATCH /checklist-items/:id',
  summary: 'Reword, tick or move an item, by position or by order. The last write wins for each field.',
  input: (s) =>
    s.object({
      id: s.id,
      changes: s.object({ text: s.string(), done: s.boolean(), position: s.string(), order: s.int().min(0) }).partial(),
      ...s.edit,
    }),
  *run(tx, { id, changes: { text, done, position, order }, base }): Step<OrderedItem> {
    // An edit that arrives late for a deleted item is kept, and shows if the item is restored.
    const item = yield* visible(tx, 'checklistItem', id, 'item');
    const card = yield* liveCard(tx, item.cardId);

    const changes: Partial<ChecklistItem> = { done };
    if (text !== undefined) changes.text = requiredLine(text, 'text', LIMITS.title);
    if (position !== undefined) changes.position = checkedPosition(position);
    else if (order !== undefined) {
      changes.position = positionAt(yield* tx.where('checklistItem', 'cardId', card.id), id, order);
    }

    const { merged, overwrites } = mergeEdit(tx, item, changes, base);
    const saved = merged === item ? item : saveItem(tx, card, item, merged);
    // A move that loses costs nobody any work, and a position means nothing to a reader.
    const losses = overwrites.filter(({ field }) => field !== 'position');
    yield* reportOverwrites(tx, card, { subject: 'checklistItem', subjectId: id }, losses);
    return yield* withOrder(tx, saved);
  },
});
