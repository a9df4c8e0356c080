import { DAY_MS } from '@cards/domain/calendar';
import type { FeedPage } from '@cards/domain/feed';
import { CACHED_DAYS } from '@cards/domain/limits';
import type { User } from '@cards/domain/records';
import { sql } from 'kysely';
import type { Db } from '../storage/tables';
import { loadBoardAccess } from './boardAccess';
import { boardTag, type Cursor, writeCursor } from './cursor';

const PAGE_ROWS = 4_000;
const PAGE_CHARACTERS = 4_000_000;

interface Rows {
  data: string[];
  /** Where the next page starts. */
  seq: number;
  more: boolean;
}

const rowsAfter = (db: Db, user: User, seq: number) =>
  db
    .selectFrom('records')
    .select(['seq', 'data'])
    .where('workspaceId', '=', user.workspaceId)
    .where('seq', '>', seq)
    .where((eb) => eb.or([eb('ownerId', 'is', null), eb('ownerId', '=', user.id)]))
    .orderBy('seq')
    .limit(PAGE_ROWS);

// Through an expression, or the planner takes the board's index and sorts all of its rows for each page.
const BOARD_OR_NONE = sql<string>`coalesce("boardId", '')`;
const NO_BOARD = '';

function cutToPage(rows: { seq: number; data: string }[], head: number): Rows {
  const data: string[] = [];
  let characters = 0;
  for (const row of rows) {
    data.push(row.data);
    characters += row.data.length;
    if (characters > PAGE_CHARACTERS || data.length === PAGE_ROWS) return { data, seq: row.seq, more: true };
  }
  return { data, seq: head, more: false };
}

/** A board's rows from its start, less the tombstones and old thread entries that a phone without it has no use for. */
function fillRows(db: Db, user: User, fill: NonNullable<Cursor['fill']>, boardIds: string[]) {
  const recent = new Date(Date.now() - CACHED_DAYS * DAY_MS).toISOString();
  return rowsAfter(db, user, fill.seq)
    .where(BOARD_OR_NONE, 'in', boardIds)
    .where((eb) =>
      eb.or([
        eb('seq', '>', fill.began),
        eb.and([eb('removed', '=', 0), eb.or([eb('arrivedAt', 'is', null), eb('arrivedAt', '>=', recent)])]),
      ]),
    )
    .execute();
}

async function appliedBetween(db: Db, user: User, from: number, to: number): Promise<string[]> {
  const receipts = await db
    .selectFrom('receipts')
    .select('commandId')
    .where('userId', '=', user.id)
    .where('seq', '>', from)
    .where('seq', '<=', to)
    .execute();
  return receipts.map(({ commandId }) => commandId);
}

/**
 * One page of the feed as JSON text, from one snapshot: first what changed in what the phone holds, then the boards
 * that it lacks. A first sync is the case in which it lacks them all. Stored JSON is passed on without being parsed.
 */
export async function readFeed(db: Db, user: User, generation: string, sent: Cursor | undefined): Promise<string> {
  const { seq: head } = await db
    .selectFrom('workspaces')
    .select('seq')
    .where('id', '=', user.workspaceId)
    .executeTakeFirstOrThrow();
  const reset = !!sent && (sent.generation !== generation || sent.seq > head);
  const from: Cursor = sent && !reset ? sent : { generation, seq: 0, boards: [] };

  const boardIds = (await loadBoardAccess(db, user.workspaceId))(user);
  const idOfTag = new Map(boardIds.map((id) => [boardTag(id), id]));
  const stillVisible = (tags: string[]) => tags.filter((tag) => idOfTag.has(tag));
  const idsOf = (tags: string[]) => tags.map((tag) => idOfTag.get(tag) as string);

  const held = stillVisible(from.boards);
  const changedRows = rowsAfter(db, user, from.seq).where(BOARD_OR_NONE, 'in', [NO_BOARD, ...idsOf(held)]);
  const changed = cutToPage(await changedRows.execute(), head);
  const next: Cursor = { generation, seq: changed.seq, boards: held };

  const lacking = [...idOfTag.keys()].filter((tag) => !held.includes(tag));
  const resumed = from.fill && { ...from.fill, boards: stillVisible(from.fill.boards) };
  const fill = resumed?.boards.length ? resumed : { seq: 0, began: head, boards: lacking };
  let filled: string[] = [];
  if (changed.more) {
    next.fill = resumed;
  } else if (fill.boards.length > 0) {
    const rows = cutToPage(await fillRows(db, user, fill, idsOf(fill.boards)), head);
    filled = rows.data;
    if (rows.more) next.fill = { ...fill, seq: rows.seq };
    else next.boards = [...held, ...fill.boards];
  }

  const holdsEveryBoard = next.boards.length === idOfTag.size;
  const page: Omit<FeedPage, 'changes'> = {
    cursor: writeCursor(next),
    more: changed.more || !holdsEveryBoard,
    reset,
    boardIds,
    applied: holdsEveryBoard && from.seq > 0 ? await appliedBetween(db, user, from.seq, next.seq) : [],
  };
  return `${JSON.stringify(page).slice(0, -1)},"changes":[${changed.data.concat(filled).join()}]}`;
}
