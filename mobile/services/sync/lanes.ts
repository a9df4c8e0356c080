import { commandNamed } from '@cards/domain/commands/execute';
import type { QueuedCommand } from './queue';

export type Lane = 'edits' | 'files';

export const laneOf = ({ name }: QueuedCommand): Lane => commandNamed(name).lane ?? 'edits';

const needs = (command: QueuedCommand, earlier: QueuedCommand) =>
  earlier.subjectId !== null && Object.values(command.args).includes(earlier.subjectId);

/**
 * Edits go strictly in order, and never wait for a file. A file waits for the edits before it, which may create its
 * card or comment, and for an earlier file that it names. Files may pass one that has just failed.
 */
export function nextToSend(unsent: readonly QueuedCommand[], lane: Lane, failed: ReadonlySet<string>) {
  if (lane === 'edits') return unsent.find((command) => laneOf(command) === 'edits');
  const passed: QueuedCommand[] = [];
  for (const command of unsent) {
    if (laneOf(command) === 'edits') return undefined;
    if (!failed.has(command.id) && !passed.some((earlier) => needs(command, earlier))) return command;
    passed.push(command);
  }
  return undefined;
}
