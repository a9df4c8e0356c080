import { LIMITS } from '../../limits';
import { amountUpTo } from '../../numbers';
import { type Card, STATUSES } from '../../records';
import { Refusal } from '../../refusal';
import { cleanText, requiredLine } from '../../text';
import { distinct, onBoard, userHasAccess, visible } from '../guards';
import type { Infer, Shapes } from '../shapes';
import type { Step, Transaction } from '../transaction';

/** The fields that a user sets on a card. */
export const cardFields = (s: Shapes) =>
  s
    .strictObject({
      title: s.string(),
      description: s.string(),
      status: s.enum(STATUSES),
      blockedReason: s.string().nullable(),
      stageId: s.id,
      collectionId: s.id.nullable(),
      startDate: s.date.nullable(),
      endDate: s.date.nullable(),
      plannedHours: s.number(),
      weight: s.number(),
      locked: s.boolean(),
      resourceIds: s.ids,
      labelIds: s.ids,
    })
    .partial();

export type CardChanges = Infer<typeof cardFields>;
export type ValueChanges = Omit<CardChanges, 'resourceIds' | 'labelIds'>;

/** Checks changes against the card, and returns them in stored form, with fields that merge as one made whole. */
export function* cleanChanges(tx: Transaction, card: Card, changes: ValueChanges): Step<ValueChanges> {
  const { title, description, status, blockedReason, stageId, collectionId, plannedHours, weight } = changes;
  const clean = { ...changes };
  if (title !== undefined) clean.title = requiredLine(title, 'title', LIMITS.title);
  if (description !== undefined) clean.description = cleanText(description, 'description', LIMITS.description);
  if (plannedHours !== undefined) amountUpTo(plannedHours, 'plannedHours', LIMITS.hours);
  if (weight !== undefined) amountUpTo(weight, 'weight', LIMITS.weight);

  if (status !== undefined || blockedReason !== undefined) {
    const reason = blockedReason === undefined ? card.blockedReason : blockedReason;
    clean.status = status ?? card.status;
    clean.blockedReason =
      (clean.status === 'blocked' && cleanText(reason ?? '', 'blockedReason', LIMITS.title)) || null;
  }
  if (changes.startDate !== undefined || changes.endDate !== undefined) {
    const { startDate = card.startDate, endDate = card.endDate } = changes;
    if (startDate && endDate && endDate < startDate) throw new Refusal('end_before_start', { field: 'endDate' });
    Object.assign(clean, { startDate, endDate });
  }

  if (stageId !== undefined) yield* onBoard(tx, 'stage', stageId, card.boardId, 'stageId');
  if (collectionId !== undefined && collectionId !== card.collectionId) {
    if (card.parentCardId) throw new Refusal('follows_parent', { field: 'collectionId' });
    const collection = collectionId && (yield* onBoard(tx, 'collection', collectionId, card.boardId, 'collectionId'));
    if (collection && collection.deletedAt) throw new Refusal('in_trash', { field: 'collectionId' });
  }
  return clean;
}

export interface SetChange {
  add?: string[];
  remove?: string[];
}

export const setChange = (s: Shapes) => ({ add: s.ids.optional(), remove: s.ids.optional() });

export const changeTo = (present: string[], wanted: string[]): Required<SetChange> => ({
  add: wanted.filter((id) => !present.includes(id)),
  remove: present.filter((id) => !wanted.includes(id)),
});

function changedSet(present: string[], { add = [], remove = [] }: SetChange, field: string): string[] {
  const ids = distinct([...present, ...add]).filter((id) => !remove.includes(id));
  if (ids.length > LIMITS.ids) throw new Refusal('too_many', { field, limit: LIMITS.ids });
  return ids;
}

export function* changedResources(tx: Transaction, card: Card, change: SetChange): Step<string[]> {
  for (const userId of change.add ?? []) {
    if (!(yield* userHasAccess(tx, userId, card.boardId))) throw new Refusal('no_access', { field: 'resourceIds' });
  }
  return changedSet(card.resourceIds, change, 'resourceIds');
}

export function* changedLabels(tx: Transaction, card: Card, change: SetChange): Step<string[]> {
  for (const labelId of change.add ?? []) yield* visible(tx, 'label', labelId, 'labelIds');
  return changedSet(card.labelIds, change, 'labelIds');
}

/** Sets the fields that follow from others: who completed the card and when, and who locked it. */
export function withDerivedFields(tx: Transaction, before: Card, after: Card): Card {
  const done = after.status === 'done';
  return {
    ...after,
    ...(after.status !== before.status && { completedAt: done ? tx.at : null, completedBy: done ? tx.actor.id : null }),
    ...(after.locked !== before.locked && { lockedBy: after.locked ? tx.actor.id : null }),
  };
}
