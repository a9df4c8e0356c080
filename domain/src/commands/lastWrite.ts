import type { EventPayloads, FieldPatch } from '../events';
import type { Card, Stamp, Stamped } from '../records';
import { notify } from './notices';
import type { Step, Transaction } from './transaction';

/** For each field, the writer that the user saw when starting the edit. */
export type Base = Partial<Record<string, string>>;

export type Overwrite = Omit<EventPayloads['overwritten'], 'subject' | 'subjectId'>;

const AS_CREATED = 'created';

/** Properties that only make sense together merge as one field. */
const MERGES_AS: Partial<Record<string, string>> = { startDate: 'dates', endDate: 'dates', blockedReason: 'status' };

export const fieldOf = (property: string): string => MERGES_AS[property] ?? property;

const stampOf = (record: Stamped, field: string): Stamp =>
  record.stamps[field] ?? { at: record.createdAt, writer: AS_CREATED, userId: record.createdBy };

/** The `base` to send with these changes, from the record as the user saw it. */
export const baseOf = (seen: Stamped, changes: object): Record<string, string> =>
  Object.fromEntries(Object.keys(changes).map((key) => [fieldOf(key), stampOf(seen, fieldOf(key)).writer]));

function patchesByField(changes: object): Map<string, FieldPatch> {
  const patches = new Map<string, FieldPatch>();
  for (const [property, value] of Object.entries(changes as Partial<FieldPatch>)) {
    const field = fieldOf(property);
    if (value !== undefined) patches.set(field, { ...patches.get(field), [property]: value });
  }
  return patches;
}

/**
 * Merges an edit field by field. It applies if its user saw the field's present writer; otherwise the later edit wins,
 * and the clash is returned as an overwrite.
 */
export function mergeEdit<R extends Stamped>(
  tx: Transaction,
  record: R,
  changes: Partial<R>,
  base: Base = {},
): { merged: R; overwrites: Overwrite[] } {
  let merged = record;
  const overwrites: Overwrite[] = [];
  const me = tx.actor.id;
  patchesByField(changes).forEach((patch, field) => {
    const stamp = stampOf(record, field);
    const stored = Object.fromEntries(Object.keys(patch).map((key) => [key, record[key as keyof R]])) as FieldPatch;
    const differs = Object.keys(patch).some((key) => patch[key] !== stored[key]);
    const sawIt = base[field] === stamp.writer;
    if (!sawIt && tx.at < stamp.at) {
      if (differs) overwrites.push({ field, kept: stored, keptBy: stamp.userId, lost: patch, lostBy: me });
      return;
    }
    if (differs && !sawIt && base[field] !== undefined && stamp.userId !== me) {
      overwrites.push({ field, kept: patch, keptBy: me, lost: stored, lostBy: stamp.userId });
    }
    const at = latest(tx.at, stamp.at);
    const stamps = { ...merged.stamps, [field]: { at, writer: tx.context.commandId, userId: me } };
    merged = { ...merged, ...patch, stamps, updatedAt: latest(at, merged.updatedAt) };
  });
  return { merged, overwrites };
}

const latest = (a: string, b: string) => (a > b ? a : b);

/** Keeps both values in the card's thread, and tells whoever lost. */
export function* reportOverwrites(
  tx: Transaction,
  card: Card,
  subject: Pick<EventPayloads['overwritten'], 'subject' | 'subjectId'>,
  overwrites: Overwrite[],
): Step<void> {
  for (const overwrite of overwrites) {
    const event = tx.addEvent(card, 'overwritten', { ...subject, ...overwrite });
    yield* notify(tx, card, overwrite.lostBy, { type: 'overwritten', entryId: event.id, actorId: overwrite.keptBy });
  }
}
