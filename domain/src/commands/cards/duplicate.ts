import { attachmentUrl } from '../../attachments';
import { fieldValueId } from '../../customFields';
import type { Card } from '../../records';
import { appendItems, inChecklistOrder } from '../checklist/append';
import { command } from '../define';
import { liveCard, userHasAccess } from '../guards';
import { partOf, type Step, type Transaction } from '../transaction';
import { blankCard, insertCard } from './create';

function* copyParts(tx: Transaction, source: Card, copy: Card): Step<void> {
  const items = inChecklistOrder(yield* tx.where('checklistItem', 'cardId', source.id));
  const texts = items.map((item) => item.text);
  appendItems(tx, copy, [], texts);

  for (const value of yield* tx.where('fieldValue', 'cardId', source.id)) {
    tx.put({ ...value, ...partOf(copy, fieldValueId(copy.id, value.fieldId)), ...tx.freshStamps() });
  }

  const files = (yield* tx.where('attachment', 'cardId', source.id)).filter((file) => !file.deletedAt);
  const copyIds = new Map(files.map((file) => [file.id, tx.deriveId('copy', copy.id, file.id)]));
  for (const file of files) {
    const id = copyIds.get(file.id) as string;
    const annotatedFromId = copyIds.get(file.annotatedFromId ?? '') ?? null;
    tx.put({ ...file, ...partOf(copy, id), url: attachmentUrl(id), annotatedFromId, commentId: null });
  }
}

export function* copyCard(tx: Transaction, source: Card, parentCardId = source.parentCardId): Step<Card> {
  const { boardId, stageId, title, description, startDate, endDate, plannedHours, weight, collectionId } = source;
  const resourceIds: string[] = [];
  for (const userId of source.resourceIds) if (yield* userHasAccess(tx, userId, boardId)) resourceIds.push(userId);
  const draft: Card = {
    ...blankCard(tx, { id: tx.deriveId('copy', source.id), boardId, stageId }),
    ...{ title, description, startDate, endDate, plannedHours, weight, collectionId, parentCardId, resourceIds },
    labelIds: source.labelIds,
  };
  const copy = yield* insertCard(tx, draft, source);
  yield* copyParts(tx, source, copy);
  for (const subcard of yield* tx.where('card', 'parentCardId', source.id)) {
    if (!subcard.deletedAt) yield* copyCard(tx, subcard, copy.id);
  }
  return copy;
}

export const duplicateCard = command({
  route: 'POST /cards/:id/duplicate',
  summary: 'Copy a card with its fields, files, subcards and unticked checklist.',
  creates: true,
  input: (s) => s.object({ id: s.id }),
  *run(tx, { id }) {
    return yield* copyCard(tx, yield* liveCard(tx, id));
  },
});
