import type { CardEvent, EventPayloads, EventType } from '../events';
import { stableId } from '../ids';
import { type Link, type LinkOf, linkValue } from '../links';
import type { AnyRecord, CalendarDate, Card, CardPart, Instant, Kind, RecordOf, Stamped, User } from '../records';

export type Query = { kind: Kind; id: string } | { kind: Kind; link: Link; value: string } | { kind: Kind };

/** A command yields its reads, so that one function runs at once on the phone and on the database on the server. */
export type Step<T> = Generator<Query, T, readonly AnyRecord[]>;

export interface CommandContext {
  commandId: string;
  actor: User;
  /** When the user did it. */
  at: Instant;
  /** When it is being run. */
  now: Instant;
  /** The sender's calendar date. */
  today: CalendarDate;
  /** Only the server hands out numbers. */
  nextCardNumber?: () => number;
}

export interface Write {
  record: AnyRecord;
  removed: boolean;
  /** The command made this record, as opposed to changing it. */
  isNew?: boolean;
}

/** A command's view of the records: what is stored, under its own writes. Nothing is kept if the command refuses. */
export class Transaction {
  private readonly written = new Map<Kind, Map<string, Write>>();
  private readonly answers = new Map<string, readonly AnyRecord[]>();
  private readonly eventCounts = new Map<string, number>();
  readonly actor: User;
  readonly at: Instant;

  constructor(readonly context: CommandContext) {
    this.actor = context.actor;
    this.at = context.at;
  }

  *get<K extends Kind>(kind: K, id: string | null | undefined): Step<RecordOf<K> | undefined> {
    if (!id) return undefined;
    const write = this.written.get(kind)?.get(id);
    if (write) return write.removed ? undefined : (write.record as RecordOf<K>);
    return (yield* this.ask({ kind, id }))[0] as RecordOf<K> | undefined;
  }

  *where<K extends Kind>(kind: K, link: LinkOf<K>, value: string): Step<RecordOf<K>[]> {
    const stored = yield* this.ask({ kind, link, value });
    return this.underWrites(kind, stored, (record) => linkValue(record, link) === value);
  }

  /** For kinds of which a workspace has few. */
  *all<K extends Kind>(kind: K): Step<RecordOf<K>[]> {
    return this.underWrites(kind, yield* this.ask({ kind }), () => true);
  }

  put<R extends AnyRecord>(record: R): R {
    this.write({ record, removed: false });
    return record;
  }

  /** Like `put`, for a record whose arrival the socket announces by name. */
  create<R extends AnyRecord>(record: R): R {
    this.write({ record, removed: false, isNew: true });
    return record;
  }

  remove(record: AnyRecord): void {
    this.write({ record, removed: true });
  }

  /** An id that this command gets wherever and however often it runs. */
  deriveId(...source: string[]): string {
    return stableId(this.actor.id, this.context.commandId, ...source);
  }

  /** The merge fields of a record made now. */
  freshStamps(): Omit<Stamped, 'id'> {
    return { createdAt: this.at, createdBy: this.actor.id, updatedAt: this.at, stamps: {} };
  }

  addEvent<T extends EventType>(card: Card, type: T, payload: EventPayloads[T]): CardEvent {
    const source = `${card.id}/${type}`;
    const count = this.eventCounts.get(source) ?? 0;
    this.eventCounts.set(source, count + 1);
    return this.put({
      kind: 'event',
      ...partOf(card, this.deriveId(source, String(count))),
      actorId: this.actor.id,
      type,
      payload,
      createdAt: this.at,
      arrivedAt: this.context.now,
    } as CardEvent);
  }

  writes(): Write[] {
    return Array.from(this.written.values()).flatMap((writes) => Array.from(writes.values()));
  }

  private write(write: Write): void {
    const { kind, id } = write.record;
    this.written.set(kind, (this.written.get(kind) ?? new Map<string, Write>()).set(id, write));
  }

  private *ask(query: Query): Step<readonly AnyRecord[]> {
    const key = Object.values(query).join();
    const answer = this.answers.get(key) ?? (yield query);
    this.answers.set(key, answer);
    return answer;
  }

  private underWrites<K extends Kind>(kind: K, stored: readonly AnyRecord[], matches: (record: AnyRecord) => boolean) {
    const writes = this.written.get(kind);
    const records = stored.filter((record) => !writes?.has(record.id));
    writes?.forEach(({ record, removed }) => {
      if (!removed && matches(record)) records.push(record);
    });
    return records as RecordOf<K>[];
  }
}

export const partOf = (card: Card, id: string): CardPart => ({ id, cardId: card.id, boardId: card.boardId });
