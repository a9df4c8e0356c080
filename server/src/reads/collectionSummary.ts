import { summarizeCollection } from '@cards/domain/collectionSummary';
import { visible } from '@cards/domain/commands/guards';
import { fetchRecords, selectRecords } from '../storage/records';
import { read } from './define';

export const getCollectionSummary = read({
  route: 'GET /collections/:id/summary',
  summary: "A collection's progress by status, and its hours against its budget.",
  input: (s) => s.object({ id: s.id }),
  async answer(snapshot, { id }) {
    const { db, user } = snapshot;
    const collection = await snapshot.run((tx) => visible(tx, 'collection', id));
    const cards = selectRecords(db, user.workspaceId, 'card').where('collectionId', '=', id);
    const cardIds = cards.clearSelect().select('id');
    const time = selectRecords(db, user.workspaceId, 'timeEntry').where('cardId', 'in', cardIds);
    return summarizeCollection(collection, await fetchRecords<'card'>(cards), await fetchRecords<'timeEntry'>(time));
  },
});
