import { withOrders } from '@cards/domain/commands/checklist/order';
import { visible } from '@cards/domain/commands/guards';
import { read, wholeList } from './define';

export const getChecklist = read({
  route: 'GET /cards/:cardId/checklist',
  summary: "A card's checklist, in order.",
  input: (s) => s.object({ cardId: s.id }),
  answer: (snapshot, { cardId }) =>
    snapshot.run(function* (tx) {
      yield* visible(tx, 'card', cardId);
      return wholeList(withOrders(yield* tx.where('checklistItem', 'cardId', cardId)));
    }),
});
