import type { Card, Notice } from '../records';
import { userHasAccess } from './guards';
import { partOf, type Step, type Transaction } from './transaction';

type News = Pick<Notice, 'type' | 'entryId'> & Partial<Pick<Notice, 'actorId' | 'days'>>;

/** Puts a notice in a user's inbox, unless it is their own doing or they cannot see the card. One for each entry. */
export function* notify(tx: Transaction, card: Card, userId: string, news: News): Step<void> {
  const actorId = news.actorId ?? tx.actor.id;
  if (userId === actorId || !(yield* userHasAccess(tx, userId, card.boardId))) return;
  tx.put({
    kind: 'notice',
    ...partOf(card, tx.deriveId('notice', news.entryId, userId)),
    userId,
    days: null,
    ...news,
    actorId,
    createdAt: tx.at,
    arrivedAt: tx.context.now,
    readAt: null,
  });
}
