import { LIMITS } from '../../limits';
import { type Card, STATUSES } from '../../records';
import { Refusal } from '../../refusal';
import { command } from '../define';
import { distinct, visible } from '../guards';
import type { Infer, Shapes } from '../shapes';
import type { Step, Transaction } from '../transaction';
import { copyCard } from './duplicate';
import { applyCardEdit } from './edit';
import { changedLabels, changedResources, type SetChange } from './fields';
import { saveCard } from './save';
import { trashCards, withLiveSubcards } from './trash';

export const BULK_ACTIONS = ['status', 'resources', 'labels', 'stage', 'duplicate', 'lock', 'delete'] as const;

export interface BulkResult {
  updated: number;
  skippedLocked: number;
}

const bulkInput = (s: Shapes) =>
  s.object({
    cardIds: s.array(s.id),
    action: s.enum(BULK_ACTIONS),
    status: s.enum(STATUSES).optional(),
    blockedReason: s.string().nullish(),
    stageId: s.id.optional(),
    resourceIds: s.ids.optional(),
    labelIds: s.ids.optional(),
    remove: s.ids.optional(),
    updatedAt: s.edit.updatedAt,
  });

type BulkArgs = Infer<typeof bulkInput>;
type CardAction = (card: Card) => Step<unknown>;

function needed<T>(value: T | undefined, field: string): T {
  if (value === undefined) throw new Refusal('required', { field });
  return value;
}

function neededChange(add: string[] | undefined, remove: string[] | undefined, field: string): SetChange {
  needed(add ?? remove, field);
  return { add, remove };
}

/** Checks that the action has its arguments, and returns what it does to one card. */
function actionOf(tx: Transaction, args: BulkArgs): CardAction {
  switch (args.action) {
    case 'status': {
      const changes = { status: needed(args.status, 'status'), blockedReason: args.blockedReason };
      return (card) => applyCardEdit(tx, card, changes);
    }
    case 'stage': {
      const changes = { stageId: needed(args.stageId, 'stageId') };
      return (card) => applyCardEdit(tx, card, changes);
    }
    case 'resources': {
      const change = neededChange(args.resourceIds, args.remove, 'resourceIds');
      return function* (card) {
        return yield* saveCard(tx, card, { ...card, resourceIds: yield* changedResources(tx, card, change) });
      };
    }
    case 'labels': {
      const change = neededChange(args.labelIds, args.remove, 'labelIds');
      return function* (card) {
        return yield* saveCard(tx, card, { ...card, labelIds: yield* changedLabels(tx, card, change) });
      };
    }
    case 'lock':
      return (card) => applyCardEdit(tx, card, { locked: true });
    case 'duplicate':
      return (card) => copyCard(tx, card);
    case 'delete':
      return function* (card) {
        yield* trashCards(tx, yield* withLiveSubcards(tx, card), tx.deriveId('deletion', card.id));
      };
  }
}

/** A deletion would take the card's subcards, so a lock on any of those holds it back too. */
function* isHeldByLock(tx: Transaction, card: Card, action: BulkArgs['action']): Step<boolean> {
  const touched = action === 'delete' ? yield* withLiveSubcards(tx, card) : [card];
  return touched.some(({ locked }) => locked);
}

export const bulkEditCards = command({
  route: 'POST /cards/bulk',
  summary:
    'Do one thing to many cards, skipping those that are locked or in the trash. ' +
    'The actions resources and labels add resourceIds or labelIds, and take off those in remove.',
  input: bulkInput,
  *run(tx, args): Step<BulkResult> {
    const { cardIds, action } = args;
    if (cardIds.length > LIMITS.bulkCards) throw new Refusal('too_many', { field: 'cardIds', limit: LIMITS.bulkCards });
    const applyTo = actionOf(tx, args);

    const chosen = new Map<string, Card>();
    let skippedLocked = 0;
    for (const id of distinct(cardIds)) {
      const card = yield* visible(tx, 'card', id, 'cardIds');
      if (card.deletedAt) continue;
      if (yield* isHeldByLock(tx, card, action)) skippedLocked++;
      else chosen.set(id, card);
    }

    const takesSubcards = action === 'duplicate' || action === 'delete';
    for (const card of chosen.values()) {
      const goesWithParent = takesSubcards && card.parentCardId !== null && chosen.has(card.parentCardId);
      if (!goesWithParent) yield* applyTo(card);
    }
    return { updated: chosen.size, skippedLocked };
  },
});
