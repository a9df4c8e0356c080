import { rangeOf } from '@cards/domain/calendar';
import { changeOf } from '@cards/domain/commands/execute';
import type { Query, Step, Write } from '@cards/domain/commands/transaction';
import { boardIdOf, type Link, linksOf, linkValue, ownerIdOf } from '@cards/domain/links';
import type { AnyRecord, Kind, RecordOf } from '@cards/domain/records';
import { fold } from '@cards/domain/text';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, RecordRow, Tables } from './tables';

export type RecordQuery = SelectQueryBuilder<Tables, 'records', { data: string }>;

export const selectRecords = (db: Db, workspaceId: string, kind: Kind): RecordQuery =>
  db
    .selectFrom('records')
    .select('data')
    .where('workspaceId', '=', workspaceId)
    .where('kind', '=', kind)
    .where('removed', '=', 0);

export async function fetchRecords<K extends Kind>(query: RecordQuery): Promise<RecordOf<K>[]> {
  return (await query.execute()).map(({ data }) => JSON.parse(data) as RecordOf<K>);
}

function answer(db: Db, workspaceId: string, query: Query): Promise<AnyRecord[]> {
  const ofKind = selectRecords(db, workspaceId, query.kind);
  if ('link' in query) return fetchRecords(ofKind.where(query.link, '=', query.value));
  return fetchRecords('id' in query ? ofKind.where('id', '=', query.id) : ofKind);
}

export async function getRecord<K extends Kind>(db: Db, workspaceId: string, kind: K, id: string) {
  return (await answer(db, workspaceId, { kind, id }))[0] as RecordOf<K> | undefined;
}

/** Runs a step to its end, answering its reads from one workspace. */
export async function runStep<T>(db: Db, workspaceId: string, step: Step<T>): Promise<T> {
  let next = step.next();
  while (!next.done) next = step.next(await answer(db, workspaceId, next.value));
  return next.value;
}

function searchTextOf(record: AnyRecord): string | null {
  if (record.kind === 'card') return fold(`#${record.number} ${record.title} ${record.description}`);
  return record.kind === 'collection' ? fold(record.title) : null;
}

function rowOf(workspaceId: string, write: Write, seq: number): RecordRow {
  const { record, removed } = write;
  // A tombstone keeps only what decides who must hear of it.
  const live = removed ? undefined : record;
  const link = (name: Link) => (live && linksOf(live.kind).includes(name) ? linkValue(live, name) : null);
  const range = live?.kind === 'card' ? rangeOf(live) : null;
  const entry = live && 'arrivedAt' in live ? live : undefined;
  return {
    workspaceId,
    kind: record.kind,
    id: record.id,
    seq,
    removed: Number(removed),
    data: JSON.stringify(changeOf(write)),
    boardId: boardIdOf(record),
    ownerId: ownerIdOf(record),
    cardId: link('cardId'),
    stageId: link('stageId'),
    collectionId: link('collectionId'),
    parentCardId: link('parentCardId'),
    userId: link('userId'),
    fieldId: link('fieldId'),
    blobId: link('blobId'),
    date: link('date'),
    firstDay: range?.first ?? null,
    lastDay: range?.last ?? null,
    createdAt: entry?.createdAt ?? null,
    arrivedAt: entry?.arrivedAt ?? null,
    deletedAt: live && 'deletedAt' in live ? live.deletedAt : null,
    searchText: live ? searchTextOf(live) : null,
  };
}

const KEY = ['workspaceId', 'kind', 'id'] as const;
const ROWS_PER_STATEMENT = 50;

/** Stores writes under the numbers that follow `seq`. */
export async function storeWrites(db: Db, workspaceId: string, writes: Write[], seq: number): Promise<void> {
  const rows = writes.map((write, index) => rowOf(workspaceId, write, seq + index + 1));
  const columns = Object.keys(rows[0] ?? {}).filter((name) => !KEY.some((key) => key === name)) as (keyof RecordRow)[];
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    await db
      .insertInto('records')
      .values(rows.slice(from, from + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict
          .columns(KEY)
          .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)]))),
      )
      .execute();
  }
  for (const { record, removed } of writes) {
    if (!removed || record.kind !== 'card') continue;
    await db.deleteFrom('records').where('workspaceId', '=', workspaceId).where('cardId', '=', record.id).execute();
  }
}
