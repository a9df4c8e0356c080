import type { FeedPage } from '@cards/domain/feed';
import { boardIdOf } from '@cards/domain/links';
import { RecordStore } from '@cards/domain/store';

/** What the pages so far add up to, beside their records. */
export interface FeedState {
  cursor: string;
  boardIds: string[];
  /** A pull has reached the end at least once, so what is absent does not exist. */
  complete: boolean;
}

export const NOTHING_PULLED: FeedState = { cursor: '', boardIds: [], complete: false };

export const losesBoard = (state: FeedState, page: FeedPage): boolean =>
  state.boardIds.some((id) => !page.boardIds.includes(id));

export const stateAfter = (state: FeedState, page: FeedPage): FeedState => ({
  cursor: page.cursor,
  boardIds: page.boardIds,
  complete: !page.more || (state.complete && !page.reset),
});

/** Returns the store that holds the result, which is a new one after a reset. */
export function applyPage(store: RecordStore, state: FeedState, page: FeedPage): RecordStore {
  const target = page.reset ? new RecordStore() : store;
  if (losesBoard(state, page)) {
    const kept = new Set<string | null>([null, ...page.boardIds]);
    for (const record of target.everyRecord()) {
      if (!kept.has(boardIdOf(record))) target.set(record.kind, record.id, undefined);
    }
  }
  target.apply(page.changes);
  return target;
}
