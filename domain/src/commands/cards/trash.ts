import type { Card } from '../../records';
import { Refusal } from '../../refusal';
import { command } from '../define';
import { visible } from '../guards';
import type { Step, Transaction } from '../transaction';
import { isLockedFor } from './lock';
import { saveCard } from './save';

export function* withLiveSubcards(tx: Transaction, card: Card): Step<Card[]> {
  return [card, ...(yield* tx.where('card', 'parentCardId', card.id))].filter(({ deletedAt }) => !deletedAt);
}

/** The 30 days in the trash count from arrival, so a deletion that waited offline can still be undone. */
export function* trashCards(tx: Transaction, cards: Card[], deletionId: string): Step<void> {
  if (cards.some((card) => isLockedFor(card, tx.actor))) throw new Refusal('locked');
  for (const card of cards) yield* saveCard(tx, card, { ...card, deletedAt: tx.context.now, deletionId });
}

/** Brings a card back with the subcards that the same deletion took, and without a parent or collection that is gone. */
export function* untrashCard(tx: Transaction, card: Card): Step<Card> {
  if (!card.deletedAt) return card;
  const parent = yield* tx.get('card', card.parentCardId);
  const collection = yield* tx.get('collection', card.collectionId);
  const restored = yield* saveCard(tx, card, {
    ...card,
    deletedAt: null,
    deletionId: null,
    parentCardId: parent && !parent.deletedAt ? parent.id : null,
    collectionId: collection && !collection.deletedAt ? collection.id : null,
  });
  for (const subcard of yield* tx.where('card', 'parentCardId', card.id)) {
    if (subcard.deletionId === card.deletionId) yield* untrashCard(tx, subcard);
  }
  return restored;
}

export const deleteCard = command({
  route: 'DELETE /cards/:id',
  summary: 'Move a card and its subcards to the trash.',
  input: (s) => s.object({ id: s.id }),
  *run(tx, { id }) {
    yield* trashCards(tx, yield* withLiveSubcards(tx, yield* visible(tx, 'card', id)), tx.deriveId('deletion'));
    return yield* visible(tx, 'card', id);
  },
});

export const restoreCard = command({
  route: 'POST /cards/:id/restore',
  summary: 'Bring a card back from the trash.',
  input: (s) => s.object({ id: s.id }),
  *run(tx, { id }) {
    return yield* untrashCard(tx, yield* visible(tx, 'card', id));
  },
});
