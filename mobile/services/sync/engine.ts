import { localDateOf } from '@cards/domain/calendar';
import { commandNamed } from '@cards/domain/commands/execute';
import type { ArgsOf, CommandName, ResultOf } from '@cards/domain/commands/table';
import type { FeedPage } from '@cards/domain/feed';
import type { AnyRecord } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import type { AxiosRequestConfig } from 'axios';
import { type ApiClient, isSignedOut, Unreachable } from '../api/client';
import { commandRequest } from '../api/commandRequest';
import type { PageLog } from '../storage/pageLog.types';
import { Cache } from './cache';
import { firstScreenOf } from './extracts';
import type { Lane } from './lanes';
import { Outbox, type OutboxPorts } from './outbox';
import type { QueuedCommand } from './queue';
import { Replica } from './replica';
import { RetryLoop } from './retryLoop';
import { Status } from './status';

export interface EnginePorts extends OutboxPorts {
  userId: string;
  api: ApiClient;
  log: PageLog;
  /** Turns the request of a multipart command into one that carries its file. */
  withFile(command: QueuedCommand, request: AxiosRequestConfig): Promise<AxiosRequestConfig>;
}

/** A first page can be megabytes, on a slow link. */
const PULL_TIMEOUT_MS = 180_000;

/** Keeps one user's replica in step with one server. It knows nothing of React or of the platform. */
export class SyncEngine {
  readonly status = new Status();
  readonly replica: Replica;
  readonly outbox: Outbox;
  private readonly cache: Cache;
  private readonly loops = {
    edits: new RetryLoop(() => this.send('edits')),
    files: new RetryLoop(() => this.send('files')),
    pull: new RetryLoop(() => this.pull()),
  };
  private cacheWork: Promise<unknown> = Promise.resolve();
  private hydration: Promise<void> | undefined;
  private readonly closing = new AbortController();

  constructor(private readonly ports: EnginePorts) {
    this.replica = new Replica(ports.userId);
    this.cache = new Cache(ports.log);
    this.outbox = new Outbox(this.replica, this.status, ports, (lane) => this.loops[lane].kick());
  }

  /** Reads just enough to draw Today. */
  async open(): Promise<void> {
    const [firstScreen] = await Promise.all([
      this.cache.readFirstScreen().catch(() => undefined),
      this.outbox.load(),
      this.outbox.notSaved.load(),
    ]);
    if (firstScreen) this.outbox.settle({ confirm: () => firstScreen, applied: [] });
  }

  /** Reads the rest of the cache. One that cannot be read is dropped, and pulled again. */
  hydrate(): Promise<void> {
    return (this.hydration ??= this.withCache(async () => {
      await this.cache.readAll().then(
        (everything) => this.outbox.settle(everything),
        () => this.cache.clear(),
      );
      this.status.update({ loaded: this.cache.state.complete });
    }));
  }

  /** Starts sending and pulling, or tries again now if they are pausing after a failure. */
  wake = (): void => {
    if (!this.closing.signal.aborted) Object.values(this.loops).forEach((loop) => loop.start());
  };

  pullSoon = (): void => this.loops.pull.kick();

  /** Resolves when nothing more will be written to disk. */
  async close(): Promise<void> {
    this.closing.abort();
    Object.values(this.loops).forEach((loop) => loop.stop());
    await Promise.all([this.cacheWork, this.outbox.written()]);
  }

  /** For what is done online only: it skips the queue, and resolves when the replica shows the effect. */
  async sendNow<N extends CommandName>(name: N, args: ArgsOf<N>): Promise<ResultOf<N>> {
    const result = await this.reach<ResultOf<N>>(commandRequest(this.outbox.issue(name, args)));
    await this.pull().catch(this.pullSoon);
    return result;
  }

  async send(lane: Lane): Promise<void> {
    await this.outbox.load();
    await this.outbox.drain(lane, async (command) => {
      const request = commandRequest(command);
      await this.reach(commandNamed(command.name).multipart ? await this.ports.withFile(command, request) : request);
      if (this.status.get().full === 'server') this.status.update({ full: null });
      this.pullSoon();
    });
    if (lane === 'edits') this.loops.files.kick();
  }

  /** Pulls to the end of the feed. */
  async pull(): Promise<void> {
    await this.hydrate();
    await this.withCache(async () => {
      for (let more = true; more;) {
        // The end of a feed that was asked for after the server accepted a command must hold its effect.
        const accepted = this.outbox.acceptedIds;
        const params = { cursor: this.cache.state.cursor };
        const text = await this.reach<string>({ url: '/sync', params, responseType: 'text', timeout: PULL_TIMEOUT_MS });
        const page = JSON.parse(text) as FeedPage;
        const { stored, confirm, applied } = await this.cache.add(page, text);
        more = page.more || !stored;
        this.outbox.settle({ confirm, applied: more ? applied : applied.concat(accepted) });
        this.status.update({ loaded: this.cache.state.complete });
      }
      await this.tidyCache();
    });
  }

  /**
   * Keeps records that were fetched outside the feed, such as old thread entries. `choose` runs when it is their turn,
   * and must leave out those that the replica has: the feed's copy may be newer.
   */
  async remember(choose: (replica: Replica) => AnyRecord[]): Promise<void> {
    await this.hydrate();
    await this.withCache(async () => {
      for (let stored = false; !stored;) {
        const page = this.cache.pageOf(choose(this.replica));
        const added = await this.cache.add(page, JSON.stringify(page));
        this.outbox.settle(added);
        stored = added.stored;
      }
    });
  }

  private async tidyCache(): Promise<void> {
    const { replica } = this;
    const today = localDateOf(this.ports.now());
    await this.cache.tidy(today, {
      everything: () => replica.asConfirmed(),
      firstScreen: () => replica.asConfirmed(firstScreenOf(replica, replica.userId, today)),
    });
    if (this.cache.unwritable) this.status.update({ full: 'device' });
  }

  private async reach<T>(request: AxiosRequestConfig): Promise<T> {
    try {
      const answer = await this.ports.api.request<T>({ ...request, signal: this.closing.signal });
      this.status.update({ online: true, signedOut: false });
      return answer;
    } catch (error) {
      const full = error instanceof Refusal && error.body.code === 'storage_full';
      this.status.update({ online: !(error instanceof Unreachable), ...(full && { full: 'server' }) });
      if (isSignedOut(error)) this.status.update({ signedOut: true });
      throw error;
    }
  }

  private withCache(work: () => Promise<void>): Promise<void> {
    const done = this.cacheWork.then(work);
    this.cacheWork = done.catch(() => undefined);
    return done;
  }
}
