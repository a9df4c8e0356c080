import { fieldValueId } from '../../customFields';
import type { Card, CustomFieldValue } from '../../records';
import { Refusal } from '../../refusal';
import { command } from '../define';
import { liveCard, visible } from '../guards';
import { baseOf, mergeEdit, reportOverwrites } from '../lastWrite';
import { partOf, type Step } from '../transaction';
import { storedValue } from './storedValue';

const EPOCH = new Date(0).toISOString();

/** Older than any edit, so that the first value applies however long ago it was typed. */
const NEVER_SET = { id: '', createdAt: EPOCH, createdBy: '', updatedAt: EPOCH, stamps: {} };

/** The `base` to send with a value, from the record that the user saw, if there was one. */
export const baseOfValue = (seen: CustomFieldValue | undefined) => baseOf(seen ?? NEVER_SET, { value: '' });

const emptyValue = (card: Card, fieldId: string): CustomFieldValue => ({
  kind: 'fieldValue',
  ...NEVER_SET,
  ...partOf(card, fieldValueId(card.id, fieldId)),
  fieldId,
  value: '',
});

export const setFieldValue = command({
  route: 'PUT /cards/:cardId/fields/:fieldId',
  summary: 'Set a custom field on a card, or clear it with "" or null. The last write wins for each field.',
  input: (s) =>
    s.object({
      cardId: s.id,
      fieldId: s.id,
      value: s.union([s.string(), s.number(), s.boolean(), s.null()]),
      ...s.edit,
    }),
  *run(tx, { cardId, fieldId, value: given, base }): Step<CustomFieldValue> {
    const card = yield* liveCard(tx, cardId);
    const field = yield* visible(tx, 'fieldDef', fieldId, 'fieldId');
    const stored = yield* tx.get('fieldValue', fieldValueId(cardId, fieldId));
    const before = stored ?? emptyValue(card, fieldId);

    // What a card already holds stays valid, such as an option that was since removed.
    const value = given === before.value ? before.value : storedValue(field, given, tx.actor.locale);
    if (value && value !== before.value) {
      if (field.archived) throw new Refusal('invalid', { field: 'fieldId' }, 'fieldId names an archived field.');
      if (field.boardIds?.includes(card.boardId) === false) throw new Refusal('other_board', { field: 'fieldId' });
    }

    const { merged, overwrites } = mergeEdit(tx, before, { value }, base);
    if (merged.value !== before.value) tx.addEvent(card, 'field_changed', { fieldId, from: before.value, to: value });
    yield* reportOverwrites(tx, card, { subject: 'fieldValue', subjectId: fieldId }, overwrites);
    if (merged === before) return before;
    return tx.put(stored ? merged : { ...merged, createdAt: tx.at, createdBy: tx.actor.id });
  },
});
