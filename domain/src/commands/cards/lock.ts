import type { Card, User } from '../../records';
import { Refusal } from '../../refusal';
import type { ValueChanges } from './fields';

const LOCKED_PROPERTIES = ['title', 'startDate', 'endDate', 'stageId', 'status', 'blockedReason'] as const;

/** Whether the lock keeps this user from the card's title, dates, stage and status, and from deleting it. */
export const isLockedFor = (card: Card, user: User): boolean => card.locked && !user.isAdmin;

export const mayUnlock = (card: Card, user: User): boolean => user.isAdmin || card.lockedBy === user.id;

export function checkLock(card: Card, user: User, changes: ValueChanges): void {
  if (!isLockedFor(card, user)) return;
  if (changes.locked === false && !mayUnlock(card, user)) throw new Refusal('locked_by_other');
  const field = LOCKED_PROPERTIES.find((key) => changes[key] !== undefined && changes[key] !== card[key]);
  if (field) throw new Refusal('locked', { field });
}
