import { read } from './define';
import { listCardsAndCollections, listingCursor } from './listing';

export const getTrash = read({
  route: 'GET /trash',
  summary: 'The cards and collections in the trash, the last changed first.',
  input: (s) => s.object({ after: listingCursor(s) }),
  answer: (snapshot, { after }) =>
    listCardsAndCollections(snapshot, after, (query) => query.where('deletedAt', 'is not', null)),
});
