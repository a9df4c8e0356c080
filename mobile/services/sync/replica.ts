import { changeOf, commandNamed, type Effect, execute, runOn } from '@cards/domain/commands/execute';
import type { CommandName, ResultOf } from '@cards/domain/commands/table';
import { linkValue } from '@cards/domain/links';
import type { AnyRecord, Kind } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import { type Reader, RecordStore } from '@cards/domain/store';
import { Observable } from '../observable';
import type { IssuedCommand } from './queue';

/** What a selector can depend on. */
export type Topic = Kind | 'pending';

export interface View extends Reader {
  /** Whether an edit to this record, or to a part of this card, has yet to be confirmed. */
  isPending(id: string): boolean;
}

interface Shadow {
  kind: Kind;
  id: string;
  confirmed: AnyRecord | undefined;
}

/** What screens read: the confirmed records, with the queued commands applied on top. */
export class Replica implements View {
  /** Goes up once for each batch of changes. */
  readonly version = new Observable(0);
  private store = new RecordStore();
  /** The confirmed record under each one that a queued command has written. */
  private readonly shadows = new Map<string, Shadow>();
  private readonly pendingIds = new Set<string>();
  private readonly changedIn = new Map<Topic, number>();
  private swappedIn = 0;
  private shadowing = false;

  constructor(readonly userId: string) {
    this.watch(this.store);
  }

  get: Reader['get'] = (kind, id) => this.store.get(kind, id);
  where: Reader['where'] = (kind, link, value) => this.store.where(kind, link, value);
  all: Reader['all'] = (kind) => this.store.all(kind);
  isPending = (id: string): boolean => this.pendingIds.has(id);

  changedSince(topic: Topic, version: number): boolean {
    return Math.max(this.swappedIn, this.changedIn.get(topic) ?? 0) > version;
  }

  /** Applies a new command on top. Throws its refusal, and then changes nothing. Call `publish` after it. */
  apply<N extends CommandName>({ id, name, args, at, today }: IssuedCommand<N>): Effect<ResultOf<N>> {
    const actor = this.store.get('user', this.userId);
    if (!actor) throw new Refusal('signed_out');
    const effect = runOn(this.store, execute(name, args, { commandId: id, actor, at, now: at, today }));
    this.shadowing = true;
    this.store.apply(effect.writes.map(changeOf));
    this.shadowing = false;
    for (const { record } of commandNamed(name).quiet ? [] : effect.writes) {
      this.pendingIds.add(record.id).add(linkValue(record, 'cardId') ?? record.id);
      this.touch('pending');
    }
    return effect;
  }

  /** Takes the queued commands off, lets `confirm` change or replace the confirmed records, and replays `queued`. */
  rebase(queued: readonly IssuedCommand[], confirm?: (confirmed: RecordStore) => RecordStore): void {
    this.shadows.forEach(({ kind, id, confirmed }) => this.store.set(kind, id, confirmed));
    this.shadows.clear();
    if (this.pendingIds.size > 0) this.touch('pending');
    this.pendingIds.clear();

    const store = confirm?.(this.store) ?? this.store;
    if (store !== this.store) this.watch(store);
    for (const command of queued) {
      try {
        this.apply(command);
      } catch (error) {
        // It no longer fits what is known here. It stays queued, since the server has the last word.
        if (!(error instanceof Refusal)) throw error;
      }
    }
    this.publish();
  }

  publish(): void {
    this.version.set(this.version.get() + 1);
  }

  /** These records as the server confirmed them, with all others that queued commands have changed. */
  asConfirmed(records: readonly AnyRecord[] = this.store.everyRecord()): AnyRecord[] {
    const untouched = records.filter(({ kind, id }) => !this.shadows.has(kind + id));
    return untouched.concat(Array.from(this.shadows.values()).flatMap(({ confirmed }) => confirmed ?? []));
  }

  private touch(topic: Topic): void {
    this.changedIn.set(topic, this.version.get() + 1);
  }

  private watch(store: RecordStore): void {
    this.store = store;
    this.swappedIn = this.version.get() + 1;
    store.onWrite = (kind, id, confirmed) => {
      this.touch(kind);
      if (this.shadowing && !this.shadows.has(kind + id)) this.shadows.set(kind + id, { kind, id, confirmed });
    };
  }
}
