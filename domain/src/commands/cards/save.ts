import { datesOf, spansDay } from '../../calendar';
import type { CardEvent, Named } from '../../events';
import { assigneesOf, placementOf } from '../../placement';
import type { Card, NoticeType, PlanEntry } from '../../records';
import { distinct } from '../guards';
import { notify } from '../notices';
import type { Step, Transaction } from '../transaction';
import { changeTo, withDerivedFields } from './fields';

function* named(tx: Transaction, kind: 'stage' | 'collection' | 'label', id: string | null): Step<Named | null> {
  const record = yield* tx.get(kind, id);
  return record ? { id: record.id, name: record.kind === 'collection' ? record.title : record.name } : null;
}

function* namedLabels(tx: Transaction, ids: string[]): Step<Named[]> {
  const labels: Named[] = [];
  for (const id of ids) {
    const label = yield* named(tx, 'label', id);
    if (label) labels.push(label);
  }
  return labels;
}

function* recordDetails(tx: Transaction, before: Card, after: Card): Step<void> {
  const changed = (key: keyof Card) => before[key] !== after[key];
  const fromTo = <K extends keyof Card>(key: K) => ({ from: before[key], to: after[key] });
  if (changed('title')) tx.addEvent(after, 'title_changed', fromTo('title'));
  if (changed('description')) tx.addEvent(after, 'description_changed', fromTo('description'));
  if (changed('plannedHours')) tx.addEvent(after, 'hours_changed', fromTo('plannedHours'));
  if (changed('weight')) tx.addEvent(after, 'weight_changed', fromTo('weight'));
  if (changed('locked')) tx.addEvent(after, 'lock_changed', { locked: after.locked });
  for (const kind of ['stage', 'collection'] as const) {
    if (!changed(`${kind}Id`)) continue;
    const { from, to } = fromTo(`${kind}Id`);
    tx.addEvent(after, `${kind}_changed`, { from: yield* named(tx, kind, from), to: yield* named(tx, kind, to) });
  }
  const { add, remove } = changeTo(before.labelIds, after.labelIds);
  if (add.length + remove.length > 0) {
    const labels = { added: yield* namedLabels(tx, add), removed: yield* namedLabels(tx, remove) };
    tx.addEvent(after, 'labels_changed', labels);
  }
}

function* recordStatus(tx: Transaction, before: Card, after: Card): Step<void> {
  if (before.status === after.status && before.blockedReason === after.blockedReason) return;
  const payload = { from: before.status, to: after.status, reason: after.blockedReason };
  const event = tx.addEvent(after, 'status_changed', payload);
  if (after.status !== 'blocked' || before.status === 'blocked') return;
  for (const userId of distinct([...after.resourceIds, after.createdBy])) {
    yield* notify(tx, after, userId, { type: 'blocked', entryId: event.id });
  }
}

/** Records a change to whose days the card is on, clears the picks that it outdates, and tells those it touches. */
function* recordPlanning(tx: Transaction, before: Card, after: Card): Step<void> {
  const { add: added, remove: removed } = changeTo(before.resourceIds, after.resourceIds);
  const moved =
    (before.startDate !== after.startDate || before.endDate !== after.endDate) &&
    tx.addEvent(after, 'dates_changed', { from: datesOf(before), to: datesOf(after) });
  const staffed = added.length + removed.length > 0 && tx.addEvent(after, 'resources_changed', { added, removed });
  const trashed = !before.deletedAt && !!after.deletedAt && tx.addEvent(after, 'deleted', {});
  if (!moved && !staffed && !trashed) return;

  const picks = yield* tx.where('planEntry', 'cardId', after.id);
  const open = picks.filter((pick) => pick.date >= tx.context.today && after.status !== 'done');
  const isDated = !!(after.startDate ?? after.endDate);
  const isOutdated = (pick: PlanEntry) =>
    removed.includes(pick.userId) || (!!moved && isDated && !spansDay(after, pick.date));
  const outdated = open.filter(isOutdated);
  outdated.forEach((pick) => tx.remove(pick));
  const kept = picks.filter((pick) => !outdated.includes(pick));

  const newsFor = (userId: string): [NoticeType, CardEvent | false] => {
    if (trashed) return ['deleted', trashed];
    if (added.includes(userId)) return ['assigned', staffed];
    if (assigneesOf(before).includes(userId) && !assigneesOf(after).includes(userId)) return ['unassigned', staffed];
    return ['moved', moved];
  };
  for (const userId of distinct([...assigneesOf(before), ...assigneesOf(after), ...open.map((pick) => pick.userId)])) {
    const [type, event] = newsFor(userId);
    const days = { before: placementOf(before, picks, userId), after: placementOf(after, kept, userId) };
    if (event) yield* notify(tx, after, userId, { type, entryId: event.id, days });
  }
}

/** Every change to an existing card goes through here, so that none misses its events, notices or subcards. */
export function* saveCard(tx: Transaction, before: Card, changed: Card): Step<Card> {
  if (changed === before) return before;
  const updatedAt = changed.updatedAt > tx.at ? changed.updatedAt : tx.at;
  const after = tx.put({ ...withDerivedFields(tx, before, changed), updatedAt });
  yield* recordDetails(tx, before, after);
  yield* recordStatus(tx, before, after);
  yield* recordPlanning(tx, before, after);
  if (before.deletedAt && !after.deletedAt) tx.addEvent(after, 'restored', {});
  if (before.collectionId !== after.collectionId) {
    for (const subcard of yield* tx.where('card', 'parentCardId', after.id)) {
      tx.put({ ...subcard, collectionId: after.collectionId });
    }
  }
  return after;
}
