import { randomUUID } from 'node:crypto';
import { utcDateOf } from '@cards/domain/calendar';
import { execute } from '@cards/domain/commands/execute';
import type { ArgsOf, CommandName, ResultOf } from '@cards/domain/commands/table';
import type { CommandContext } from '@cards/domain/commands/transaction';
import type { User } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import { getRecord, runStep } from '../storage/records';
import { keepReceipt, type Outcome, receivedOutcome } from './receipts';
import type { Batch, Writer } from './writer';

export type Sender = Pick<User, 'id' | 'workspaceId'>;

export interface Envelope {
  /** With an id, the command applies once however often it is sent. */
  commandId?: string;
  /** When it was made, on the server's clock. Never taken as later than now. */
  at?: string;
  today?: string;
}

export function contextFor(actor: User, { commandId = randomUUID(), at, today }: Envelope = {}): CommandContext {
  const now = new Date().toISOString();
  return { commandId, actor, now, at: at && at < now ? at : now, today: today ?? utcDateOf(Date.now()) };
}

async function applyOnce<N extends CommandName>(
  batch: Batch,
  sender: Sender,
  name: N,
  args: ArgsOf<N>,
  envelope: Envelope,
): Promise<Outcome> {
  // Read again under the lock: a role or an account that was just taken away must count.
  const actor = await getRecord(batch.db, batch.workspaceId, 'user', sender.id);
  if (!actor || actor.deactivatedAt) return { refusal: new Refusal('signed_out').body };

  const context = contextFor(actor, envelope);
  const earlier = envelope.commandId && (await receivedOutcome(batch, context, name));
  if (earlier) return earlier;

  let outcome: Outcome;
  try {
    let { cardNumber } = batch;
    const step = execute(name, args, { ...context, nextCardNumber: () => ++cardNumber });
    const { result, writes } = await runStep(batch.db, batch.workspaceId, step);
    await batch.store(writes);
    batch.cardNumber = cardNumber;
    outcome = { result };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    outcome = { refusal: error.body };
  }
  if (envelope.commandId) await keepReceipt(batch, context, name, outcome);
  return outcome;
}

/** Runs a command for a user, durably. Throws its refusal, if it has one. */
export async function runCommand<N extends CommandName>(
  writer: Writer,
  sender: Sender,
  name: N,
  args: ArgsOf<N>,
  envelope: Envelope = {},
): Promise<ResultOf<N>> {
  const outcome = await writer.write(sender.workspaceId, (batch) => applyOnce(batch, sender, name, args, envelope));
  if ('refusal' in outcome) throw Refusal.from(outcome.refusal);
  return outcome.result as ResultOf<N>;
}
