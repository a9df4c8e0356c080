import { localDateOf } from '@cards/domain/calendar';
import { commandNamed } from '@cards/domain/commands/execute';
import type { ArgsOf, CommandName, ResultOf } from '@cards/domain/commands/table';
import { Refusal, type RefusalBody } from '@cards/domain/refusal';
import { Shelf, type KeyValueStore } from '../storage/shelf';
import type { Confirmation } from './cache';
import { type Lane, laneOf, nextToSend } from './lanes';
import { NotSaved } from './notSaved';
import { type IssuedCommand, Queue, type QueuedCommand, type RefusedCommand } from './queue';
import type { Replica } from './replica';
import type { Status } from './status';

export interface OutboxPorts {
  keyValues: KeyValueStore;
  /** Starts every key, and names the server and the user. */
  keyPrefix: string;
  newId(): string;
  now(): Date;
  /** An edit that was on screen has been rolled back. */
  onRefused(refused: RefusedCommand): void;
}

/** These say "not now" rather than "no". */
const RETRIED_CODES = ['signed_out', 'rate_limited', 'storage_full', 'unknown_route'];

const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && !RETRIED_CODES.includes(error.body.code);

const SAME_MOMENT_MS = 1_000;

/** An edit's life: shown at once, queued on disk, sent, and then either confirmed by a pull or rolled back. */
export class Outbox {
  readonly notSaved: NotSaved;
  private readonly queue: Queue;
  /** The server has these. They stay queued, and on screen, until a pull brings their effect. */
  private readonly accepted = new Set<string>();
  private lastIssued = 0;

  constructor(
    private readonly replica: Replica,
    private readonly status: Status,
    private readonly ports: OutboxPorts,
    private readonly onQueued: (lane: Lane) => void,
  ) {
    this.queue = new Queue(new Shelf(ports.keyValues, `${ports.keyPrefix}queue/`));
    this.notSaved = new NotSaved(new Shelf(ports.keyValues, `${ports.keyPrefix}not-saved/`));
  }

  get commands(): readonly QueuedCommand[] {
    return this.queue.commands;
  }

  get acceptedIds(): string[] {
    return Array.from(this.accepted);
  }

  async load(): Promise<void> {
    if (await this.queue.load()) this.rebase();
  }

  issue<N extends CommandName>(name: N, args: ArgsOf<N>): IssuedCommand<N> {
    const now = this.ports.now();
    // Commands from one tap keep their order in a thread.
    const behind = this.lastIssued - now.getTime();
    this.lastIssued = behind >= 0 && behind < SAME_MOMENT_MS ? this.lastIssued + 1 : now.getTime();
    return { id: this.ports.newId(), name, args, at: new Date(this.lastIssued).toISOString(), today: localDateOf(now) };
  }

  /** Shows the command's effect and queues it. Throws its refusal instead, if it has one. */
  dispatch<N extends CommandName>(name: N, args: ArgsOf<N>): ResultOf<N> {
    const issued = this.issue(name, args);
    const { cardId, id } = args as { cardId?: string; id?: string };
    const cardTitle = this.replica.get('card', cardId ?? id)?.title ?? null;
    const { result } = this.replica.apply(issued);
    const command: QueuedCommand = {
      format: 1,
      ...issued,
      order: this.queue.nextOrder(this.ports.now()),
      subjectId: (result as { id?: string }).id ?? null,
      cardTitle,
    };
    this.queue.add(command).then(
      () => this.onQueued(laneOf(command)),
      () => this.rollBack(command, new Refusal('storage_full').body),
    );
    this.replica.publish();
    this.countWaiting();
    return result;
  }

  /** Sends what a lane holds. Throws when something is left to try again. */
  async drain(lane: Lane, send: (command: QueuedCommand) => Promise<unknown>): Promise<void> {
    const failed = new Map<string, unknown>();
    for (;;) {
      const command = nextToSend(this.unsent(), lane, new Set(failed.keys()));
      if (!command) break;
      await this.queue.written();
      if (!this.commands.includes(command)) continue;
      try {
        this.markFailed(command, false);
        await send(command);
        if (this.commands.includes(command)) this.accepted.add(command.id);
        this.countWaiting();
      } catch (error) {
        if (isFinal(error)) await this.rollBack(command, error.body);
        else if (lane === 'edits') throw error;
        else failed.set(command.id, error);
        this.markFailed(command, failed.has(command.id));
      }
    }
    if (failed.size > 0) throw failed.values().next().value;
  }

  /** Changes the confirmed records and drops the commands that they now reflect, in one step, so nothing flickers. */
  settle({ confirm, applied }: Confirmation): void {
    const done = new Set(applied);
    const leaving = this.commands.filter(({ id }) => done.has(id));
    // If this fails, the commands are sent again after a restart, and their receipts answer.
    this.leave(leaving).catch(() => undefined);
    this.rebase(confirm);
  }

  /** Resolves when the queue on disk has caught up. */
  written(): Promise<unknown> {
    return this.queue.written();
  }

  private async rollBack(command: QueuedCommand, refusal: RefusalBody): Promise<void> {
    const quiet = commandNamed(command.name).quiet;
    const kept = quiet ? undefined : this.notSaved.keep({ command, refusal });
    const removed = this.leave([command], kept);
    this.rebase();
    if (!quiet) this.ports.onRefused({ command, refusal });
    // On a full device the list has the text in memory only, and the command stays on disk to be refused again.
    await removed.catch(() => undefined);
  }

  private leave(commands: QueuedCommand[], after?: Promise<void>): Promise<void> {
    for (const command of commands) {
      this.accepted.delete(command.id);
      this.markFailed(command, false);
    }
    return this.queue.remove(
      commands.map(({ id }) => id),
      after,
    );
  }

  private rebase(confirm?: Confirmation['confirm']): void {
    this.replica.rebase(this.commands, confirm);
    this.countWaiting();
  }

  private unsent(): QueuedCommand[] {
    return this.commands.filter(({ id }) => !this.accepted.has(id));
  }

  private countWaiting(): void {
    this.status.update({ waiting: this.unsent().filter(({ name }) => !commandNamed(name).quiet).length });
  }

  private markFailed({ subjectId }: QueuedCommand, failed: boolean): void {
    const others = this.status.get().failedFileIds.filter((id) => id !== subjectId);
    this.status.update({ failedFileIds: failed && subjectId ? [...others, subjectId] : others });
  }
}
