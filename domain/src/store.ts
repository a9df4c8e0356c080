import { CARD_PART_KINDS, KINDS, type Link, type LinkOf, linksOf, linkValue } from './links';
import { type AnyRecord, type Change, isRemoval, type Kind, type RecordOf } from './records';

/** What selectors read from. Lists come in no particular order, and include what is in the trash. */
export interface Reader {
  get<K extends Kind>(kind: K, id: string | null | undefined): RecordOf<K> | undefined;
  where<K extends Kind>(kind: K, link: LinkOf<K>, value: string): readonly RecordOf<K>[];
  all<K extends Kind>(kind: K): readonly RecordOf<K>[];
}

type Records = Map<string, AnyRecord>;

class Table {
  readonly records: Records = new Map();
  readonly indexes: Map<Link, Map<string, Records>>;
  private list: AnyRecord[] | undefined;

  constructor(kind: Kind) {
    this.indexes = new Map(linksOf(kind).map((link) => [link, new Map()]));
  }

  all(): readonly AnyRecord[] {
    return (this.list ??= Array.from(this.records.values()));
  }

  set(id: string, record: AnyRecord | undefined): void {
    const old = this.records.get(id);
    this.indexes.forEach((index, link) => {
      const from = old && linkValue(old, link);
      const to = record && linkValue(record, link);
      if (from && from !== to) index.get(from)?.delete(id);
      if (to) index.set(to, (index.get(to) ?? new Map<string, AnyRecord>()).set(id, record));
    });
    if (record) this.records.set(id, record);
    else this.records.delete(id);
    this.list = undefined;
  }
}

/** Records in memory, with an index for each link. */
export class RecordStore implements Reader {
  private readonly tables = new Map(KINDS.map((kind) => [kind, new Table(kind)]));

  /** Hears of each write, with the record that it replaces. */
  onWrite?: (kind: Kind, id: string, old: AnyRecord | undefined) => void;

  get<K extends Kind>(kind: K, id: string | null | undefined) {
    return (id ? this.tables.get(kind)?.records.get(id) : undefined) as RecordOf<K> | undefined;
  }

  where<K extends Kind>(kind: K, link: LinkOf<K>, value: string) {
    return Array.from(this.tables.get(kind)?.indexes.get(link)?.get(value)?.values() ?? []) as RecordOf<K>[];
  }

  all<K extends Kind>(kind: K) {
    return (this.tables.get(kind)?.all() ?? []) as readonly RecordOf<K>[];
  }

  apply(changes: readonly Change[]): void {
    for (const change of changes) {
      this.set(change.kind, change.id, isRemoval(change) ? undefined : change);
      if (!isRemoval(change) || change.kind !== 'card') continue;
      for (const kind of CARD_PART_KINDS) {
        for (const part of this.where(kind, 'cardId', change.id)) this.set(kind, part.id, undefined);
      }
    }
  }

  everyRecord(): AnyRecord[] {
    return KINDS.flatMap((kind) => this.all(kind));
  }

  /** A kind from a newer server has no table here, and is passed over. */
  set(kind: Kind, id: string, record: AnyRecord | undefined): void {
    const table = this.tables.get(kind);
    this.onWrite?.(kind, id, table?.records.get(id));
    table?.set(id, record);
  }
}
