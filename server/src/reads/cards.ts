import { visible } from '@cards/domain/commands/guards';
import { read } from './define';

export const getCard = read({
  route: 'GET /cards/:id',
  summary: 'A card. One in the trash has deletedAt set.',
  input: (s) => s.object({ id: s.id }),
  answer: (snapshot, { id }) => snapshot.run((tx) => visible(tx, 'card', id)),
});
