import { visible } from '@cards/domain/commands/guards';
import { type CommandContext, Transaction } from '@cards/domain/commands/transaction';
import type { Kind } from '@cards/domain/records';
import { Refusal, type RefusalBody } from '@cards/domain/refusal';
import { runStep } from '../storage/records';
import type { Batch } from './writer';

export type Outcome = { result: unknown } | { refusal: RefusalBody };

interface RecordName {
  kind: Kind;
  id: string;
}

/** A receipt names a record instead of copying it, so deleted text does not live on in receipts. */
type StoredOutcome = Outcome | { record: RecordName };

const isRecord = (value: unknown): value is RecordName => typeof value === 'object' && !!value && 'kind' in value;

export async function keepReceipt(batch: Batch, context: CommandContext, name: string, outcome: Outcome) {
  const record = 'result' in outcome && isRecord(outcome.result) ? outcome.result : undefined;
  const stored: StoredOutcome = record ? { record: { kind: record.kind, id: record.id } } : outcome;
  await batch.db
    .insertInto('receipts')
    .values({
      userId: context.actor.id,
      commandId: context.commandId,
      name,
      // The feed reports a receipt once it has delivered every row up to here. A refusal is never reported.
      seq: 'result' in outcome ? batch.seq : 0,
      outcome: JSON.stringify(stored),
    })
    .execute();
}

/** The outcome of a command that has been run before, with its record as it stands now. */
export async function receivedOutcome(batch: Batch, context: CommandContext, name: string) {
  const receipt = await batch.db
    .selectFrom('receipts')
    .select(['name', 'outcome'])
    .where('userId', '=', context.actor.id)
    .where('commandId', '=', context.commandId)
    .executeTakeFirst();
  if (!receipt) return undefined;
  if (receipt.name !== name) return { refusal: new Refusal('key_reused').body };
  const stored = JSON.parse(receipt.outcome) as StoredOutcome;
  if (!('record' in stored)) return stored;
  const { kind, id } = stored.record;
  try {
    return { result: await runStep(batch.db, batch.workspaceId, visible(new Transaction(context), kind, id)) };
  } catch (error) {
    // The command did apply, though its record has gone since.
    if (error instanceof Refusal) return { result: stored.record };
    throw error;
  }
}
