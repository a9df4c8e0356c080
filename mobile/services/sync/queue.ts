import type { ArgsOf, CommandName } from '@cards/domain/commands/table';
import type { CalendarDate, Instant } from '@cards/domain/records';
import type { RefusalBody } from '@cards/domain/refusal';
import type { Shelf } from '../storage/shelf';

export interface IssuedCommand<N extends CommandName = CommandName> {
  id: string;
  name: N;
  args: ArgsOf<N>;
  /** On the device's clock. The server corrects it. */
  at: Instant;
  today: CalendarDate;
}

/** A stored format: every later version of the app must be able to read it. */
export interface QueuedCommand<N extends CommandName = CommandName> extends IssuedCommand<N> {
  format: 1;
  order: number;
  /** The record that it made or changed, for commands that must wait for it. */
  subjectId: string | null;
  /** The title of its card, which may be gone by the time that the command is refused. */
  cardTitle: string | null;
}

export interface RefusedCommand {
  command: QueuedCommand;
  refusal: RefusalBody;
}

/** The commands that the cache does not reflect yet, oldest first. Each is one key, written once. */
export class Queue {
  commands: readonly QueuedCommand[] = [];
  private readonly left = new Set<string>();
  private writing: Promise<unknown> = Promise.resolve();

  constructor(private readonly shelf: Shelf<QueuedCommand>) {}

  /** Takes in what is on disk, which includes what another tab has queued. True when that adds anything. */
  async load(): Promise<boolean> {
    const isNew = (id: string) => !this.left.has(id) && !this.commands.some((command) => command.id === id);
    const found = (await this.shelf.read(isNew)).filter(({ id }) => isNew(id));
    if (found.length > 0) this.commands = [...this.commands, ...found].sort((a, b) => a.order - b.order);
    return found.length > 0;
  }

  /** Later than every queued command even if the clock went back, and in step with other tabs if it did not. */
  nextOrder(now: Date): number {
    return Math.max(now.getTime(), (this.commands.at(-1)?.order ?? 0) + 1);
  }

  /** Resolves once the command is on disk. */
  add(command: QueuedCommand): Promise<void> {
    this.commands = [...this.commands, command];
    return this.inTurn(() => this.shelf.put(command.id, command));
  }

  /** They leave memory at once, and the disk only if `after` succeeds. */
  async remove(ids: readonly string[], after?: Promise<void>): Promise<void> {
    ids.forEach((id) => this.left.add(id));
    this.commands = this.commands.filter(({ id }) => !this.left.has(id));
    if (after) await after;
    await this.inTurn(() => this.shelf.remove(ids));
  }

  /** Resolves when every write so far has ended. */
  written(): Promise<unknown> {
    return this.writing;
  }

  /** One write at a time, so that a crash cannot keep a command and lose the one before it. */
  private inTurn(write: () => Promise<void>): Promise<void> {
    const done = this.writing.then(write);
    this.writing = done.catch(() => undefined);
    return done;
  }
}
