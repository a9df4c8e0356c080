import { visible } from '@cards/domain/commands/guards';
import type { Step, Transaction } from '@cards/domain/commands/transaction';
import type { CustomFieldDef } from '@cards/domain/records';
import { compareText } from '@cards/domain/text';
import { read, wholeList } from './define';

function* fieldsInOrder(tx: Transaction): Step<CustomFieldDef[]> {
  return (yield* tx.all('fieldDef')).sort((a, b) => a.order - b.order || compareText(a.id, b.id));
}

export const getCustomFields = read({
  route: 'GET /custom-fields',
  summary: "The workspace's custom fields in order, archived ones included.",
  input: (s) => s.object({}),
  answer: async (snapshot) => wholeList(await snapshot.run(fieldsInOrder)),
});

export const getFieldValues = read({
  route: 'GET /cards/:cardId/fields',
  summary: 'The custom field values on a card, in the order of their fields. A cleared value is the empty string.',
  input: (s) => s.object({ cardId: s.id }),
  answer: (snapshot, { cardId }) =>
    snapshot.run(function* (tx) {
      yield* visible(tx, 'card', cardId);
      const values = new Map((yield* tx.where('fieldValue', 'cardId', cardId)).map((value) => [value.fieldId, value]));
      return wholeList((yield* fieldsInOrder(tx)).flatMap(({ id }) => values.get(id) ?? []));
    }),
});
