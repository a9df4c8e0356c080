import { hasAccess } from '../access';
import { boardIdOf, ownerIdOf } from '../links';
import type { Card, Kind, RecordOf } from '../records';
import { Refusal } from '../refusal';
import type { Step, Transaction } from './transaction';

export function* userHasAccess(tx: Transaction, userId: string, boardId: string): Step<boolean> {
  const user = userId === tx.actor.id ? tx.actor : yield* tx.get('user', userId);
  // An admin needs no share, which saves a read.
  return !!user && hasAccess(user, user.isAdmin ? [] : yield* tx.where('share', 'boardId', boardId));
}

/** Every id in a command's arguments is read through this: what the actor may not see does not exist. */
export function* visible<K extends Kind>(
  tx: Transaction,
  kind: K,
  id: string,
  field: string = kind,
): Step<RecordOf<K>> {
  const record = yield* tx.get(kind, id);
  if (record && (ownerIdOf(record) ?? tx.actor.id) === tx.actor.id) {
    const boardId = boardIdOf(record);
    if (!boardId || (yield* userHasAccess(tx, tx.actor.id, boardId))) return record;
  }
  throw new Refusal('not_found', { field });
}

export function* liveCard(tx: Transaction, id: string, field = 'card'): Step<Card> {
  const card = yield* visible(tx, 'card', id, field);
  if (card.deletedAt) throw new Refusal('in_trash', { field });
  return card;
}

export function* onBoard<K extends Kind>(tx: Transaction, kind: K, id: string, boardId: string, field: string) {
  const record = yield* visible(tx, kind, id, field);
  if (boardIdOf(record) !== boardId) throw new Refusal('other_board', { field });
  return record;
}

/** The id for a new record: the client's own, or else one derived from the command. */
export function* newId(tx: Transaction, kind: Kind, chosen: string | undefined): Step<string> {
  const id = chosen ?? tx.deriveId(kind);
  if (yield* tx.get(kind, id)) throw new Refusal('id_taken');
  return id;
}

export const distinct = <T>(values: readonly T[]): T[] => Array.from(new Set(values));

export const orderAfter = (siblings: readonly { order: number }[]): number =>
  Math.max(-1, ...siblings.map(({ order }) => order)) + 1;
