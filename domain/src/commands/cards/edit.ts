import type { Card } from '../../records';
import { command } from '../define';
import { liveCard } from '../guards';
import { type Base, mergeEdit, reportOverwrites } from '../lastWrite';
import type { Step, Transaction } from '../transaction';
import {
  type CardChanges,
  cardFields,
  changedLabels,
  changedResources,
  changeTo,
  cleanChanges,
  setChange,
} from './fields';
import { checkLock } from './lock';
import { saveCard } from './save';

export function* applyCardEdit(tx: Transaction, card: Card, changes: CardChanges, base?: Base): Step<Card> {
  const { resourceIds, labelIds, ...values } = changes;
  const clean = yield* cleanChanges(tx, card, values);
  checkLock(card, tx.actor, clean);
  const { merged, overwrites } = mergeEdit<Card>(tx, card, clean, base);
  let edited = merged;
  if (resourceIds) {
    edited = { ...edited, resourceIds: yield* changedResources(tx, card, changeTo(card.resourceIds, resourceIds)) };
  }
  if (labelIds) edited = { ...edited, labelIds: yield* changedLabels(tx, card, changeTo(card.labelIds, labelIds)) };
  const saved = yield* saveCard(tx, card, edited);
  yield* reportOverwrites(tx, saved, { subject: 'card', subjectId: card.id }, overwrites);
  return saved;
}

export const editCard = command({
  route: 'PATCH /cards/:id',
  summary: 'Edit a card. The last write wins for each field; resourceIds and labelIds replace the whole list.',
  input: (s) => s.object({ id: s.id, changes: cardFields(s), ...s.edit }),
  *run(tx, { id, changes, base }) {
    return yield* applyCardEdit(tx, yield* liveCard(tx, id), changes, base);
  },
});

export const changeCardResources = command({
  route: 'POST /cards/:id/resources',
  summary: 'Put people on a card or take them off, leaving the others as they are.',
  input: (s) => s.object({ id: s.id, ...setChange(s) }),
  *run(tx, { id, ...change }) {
    const card = yield* liveCard(tx, id);
    return yield* saveCard(tx, card, { ...card, resourceIds: yield* changedResources(tx, card, change) });
  },
});

export const changeCardLabels = command({
  route: 'POST /cards/:id/labels',
  summary: 'Add labels to a card or remove them, leaving the others as they are.',
  input: (s) => s.object({ id: s.id, ...setChange(s) }),
  *run(tx, { id, ...change }) {
    const card = yield* liveCard(tx, id);
    return yield* saveCard(tx, card, { ...card, labelIds: yield* changedLabels(tx, card, change) });
  },
});
