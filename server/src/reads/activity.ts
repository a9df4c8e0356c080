import { visible } from '@cards/domain/commands/guards';
import type { ThreadEntry } from '@cards/domain/records';
import { compareText } from '@cards/domain/text';
import { fetchRecords, type RecordQuery, selectRecords } from '../storage/records';
import { read } from './define';

const PAGE_SIZE = 100;
const CURSOR = /^\d{4}-\d\d-\d\dT[\d:.]{12}Z_[\da-f-]{36}$/;

const cursorOf = ({ createdAt, id }: ThreadEntry): string => `${createdAt}_${id}`;

function olderThan(query: RecordQuery, cursor: string): RecordQuery {
  const [createdAt, id] = cursor.split('_') as [string, string];
  return query.where(({ eb, refTuple, tuple }) => eb(refTuple('createdAt', 'id'), '<', tuple(createdAt, id)));
}

export const getActivity = read({
  route: 'GET /cards/:id/activity',
  summary: "A card's comments and events, newest first.",
  input: (s) => s.object({ id: s.id, after: s.string().regex(CURSOR, "Expected a page's next").optional() }),
  async answer(snapshot, { id, after }) {
    await snapshot.run((tx) => visible(tx, 'card', id));
    // The index is in time order within a kind, so one query for each reads a page and not the whole thread.
    const newest = (kind: 'comment' | 'event') => {
      const query = selectRecords(snapshot.db, snapshot.user.workspaceId, kind)
        .where('cardId', '=', id)
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(PAGE_SIZE + 1);
      return fetchRecords<typeof kind>(after ? olderThan(query, after) : query);
    };
    const entries = [...(await newest('comment')), ...(await newest('event'))];
    const items = entries.sort((a, b) => compareText(cursorOf(b), cursorOf(a))).slice(0, PAGE_SIZE);
    const last = items.at(-1);
    return { items, next: last && entries.length > PAGE_SIZE ? cursorOf(last) : null };
  },
});
