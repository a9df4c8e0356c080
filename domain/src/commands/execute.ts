import type { Change } from '../records';
import { Refusal } from '../refusal';
import type { Reader } from '../store';
import type { Command } from './define';
import { type ArgsOf, type CommandName, commands, type ResultOf } from './table';
import { type CommandContext, type Query, type Step, Transaction, type Write } from './transaction';

export interface Effect<Result> {
  result: Result;
  writes: Write[];
}

export const commandNamed = (name: CommandName): Command => commands[name];

export function* execute<N extends CommandName>(
  name: N,
  args: ArgsOf<N>,
  context: CommandContext,
): Step<Effect<ResultOf<N>>> {
  const definition = commandNamed(name);
  if (definition.adminOnly && !context.actor.isAdmin) throw new Refusal('admin_only');
  const tx = new Transaction(context);
  const result = (yield* definition.run(tx, args)) as ResultOf<N>;
  return { result, writes: tx.writes() };
}

function answerFrom(reader: Reader, query: Query) {
  if ('link' in query) return reader.where(query.kind, query.link, query.value);
  if (!('id' in query)) return reader.all(query.kind);
  const record = reader.get(query.kind, query.id);
  return record ? [record] : [];
}

/** Runs a step to its end on records that are in memory. */
export function runOn<T>(reader: Reader, step: Step<T>): T {
  let next = step.next();
  while (!next.done) next = step.next(answerFrom(reader, next.value));
  return next.value;
}

export const changeOf = ({ record, removed }: Write): Change =>
  removed ? { kind: record.kind, id: record.id, removed } : record;
