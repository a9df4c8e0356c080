import { placementOf } from '../../placement';
import type { Card } from '../../records';
import { Refusal } from '../../refusal';
import { appendItems } from '../checklist/append';
import { command } from '../define';
import { liveCard, newId, visible } from '../guards';
import { notify } from '../notices';
import type { Step, Transaction } from '../transaction';
import { cardFields, changedLabels, changedResources, cleanChanges, withDerivedFields } from './fields';

export const blankCard = (tx: Transaction, place: Pick<Card, 'id' | 'boardId' | 'stageId'>): Card => ({
  kind: 'card',
  ...place,
  number: null,
  collectionId: null,
  parentCardId: null,
  title: '',
  description: '',
  status: 'todo',
  blockedReason: null,
  completedAt: null,
  completedBy: null,
  startDate: null,
  endDate: null,
  plannedHours: 0,
  weight: 1,
  locked: false,
  lockedBy: null,
  resourceIds: [],
  labelIds: [],
  deletedAt: null,
  deletionId: null,
  ...tx.freshStamps(),
});

/** Stores a new card with its number, its events and the notices to its resources. */
export function* insertCard(tx: Transaction, draft: Card, copyOf: Card | null = null): Step<Card> {
  const card = tx.put({ ...draft, number: tx.context.nextCardNumber?.() ?? null });
  const event = tx.addEvent(card, 'created', { copyOf: copyOf?.title ?? null });
  const parent = yield* tx.get('card', card.parentCardId);
  if (parent) tx.addEvent(parent, 'subcard_added', { subcardId: card.id, title: card.title });
  for (const userId of card.resourceIds) {
    const days = { before: { startDate: null, endDate: null, picks: [] }, after: placementOf(card, [], userId) };
    yield* notify(tx, card, userId, { type: 'assigned', entryId: event.id, days });
  }
  return card;
}

function* underParent(tx: Transaction, card: Card, parentCardId: string): Step<Card> {
  const field = 'parentCardId';
  const parent = yield* liveCard(tx, parentCardId, field);
  if (parent.boardId !== card.boardId) throw new Refusal('other_board', { field });
  if (parent.parentCardId) throw new Refusal('nested_subcard', { field });
  return { ...card, parentCardId, collectionId: parent.collectionId };
}

const definedOnly = <T extends object>(values: T) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as T;

export const createCard = command({
  route: 'POST /cards',
  summary: 'Create a card or a subcard.',
  creates: true,
  input: (s) =>
    s.object({
      ...cardFields(s).shape,
      id: s.id.optional(),
      stageId: s.id,
      title: s.string(),
      parentCardId: s.id.nullish(),
      checklist: s.array(s.string()).optional(),
    }),
  *run(tx, { id, parentCardId, resourceIds, labelIds, checklist = [], ...values }) {
    const { boardId } = yield* visible(tx, 'stage', values.stageId, 'stageId');
    let blank = blankCard(tx, { id: yield* newId(tx, 'card', id), boardId, stageId: values.stageId });
    if (parentCardId) blank = yield* underParent(tx, blank, parentCardId);
    const filled: Card = {
      ...blank,
      ...definedOnly(yield* cleanChanges(tx, blank, { ...values, collectionId: values.collectionId ?? undefined })),
      resourceIds: yield* changedResources(tx, blank, { add: resourceIds }),
      labelIds: yield* changedLabels(tx, blank, { add: labelIds }),
    };
    const card = yield* insertCard(tx, withDerivedFields(tx, blank, filled));
    const texts = checklist.filter((text) => text.trim());
    appendItems(tx, card, [], texts);
    return card;
  },
});
