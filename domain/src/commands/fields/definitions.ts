import { LIMITS } from '../../limits';
import { type CustomFieldDef, FIELD_TYPES } from '../../records';
import { Refusal } from '../../refusal';
import { cleanText, requiredLine } from '../../text';
import { command } from '../define';
import { distinct, newId, orderAfter, visible } from '../guards';
import type { Infer, Shapes } from '../shapes';
import type { Step, Transaction } from '../transaction';
import { cleanOptions, withRenames } from './options';

const settings = (s: Shapes) =>
  s
    .object({
      name: s.string(),
      type: s.enum(FIELD_TYPES),
      options: s.array(s.string()),
      unit: s.string(),
      boardIds: s.ids.nullable(),
      order: s.number(),
      showOnRow: s.boolean(),
      archived: s.boolean(),
    })
    .partial();

function* withSettings(tx: Transaction, field: CustomFieldDef, given: Infer<typeof settings>): Step<CustomFieldDef> {
  for (const boardId of given.boardIds ?? []) yield* visible(tx, 'board', boardId, 'boardIds');
  const { type = field.type, boardIds = field.boardIds } = given;
  const options = cleanOptions(given.options ?? field.options);
  return {
    ...field,
    name: requiredLine(given.name ?? field.name, 'name', LIMITS.name),
    type,
    options: type === 'select' ? options : [],
    unit: cleanText(given.unit ?? field.unit, 'unit', LIMITS.name),
    boardIds: boardIds && distinct(boardIds),
    order: given.order ?? field.order,
    showOnRow: given.showOnRow ?? field.showOnRow,
    archived: given.archived ?? field.archived,
  };
}

export const createCustomField = command({
  route: 'POST /custom-fields',
  summary: 'Define a custom field, for every board unless boardIds names some.',
  creates: true,
  adminOnly: true,
  input: (s) => settings(s).extend({ id: s.id.optional(), name: s.string(), type: s.enum(FIELD_TYPES) }),
  *run(tx, args): Step<CustomFieldDef> {
    const blank: CustomFieldDef = {
      kind: 'fieldDef',
      id: yield* newId(tx, 'fieldDef', args.id),
      workspaceId: tx.actor.workspaceId,
      name: args.name,
      type: args.type,
      options: [],
      unit: '',
      boardIds: null,
      order: orderAfter(yield* tx.all('fieldDef')),
      showOnRow: false,
      archived: false,
    };
    return tx.put(yield* withSettings(tx, blank, args));
  },
});

export const editCustomField = command({
  route: 'PATCH /custom-fields/:id',
  summary: 'Edit or archive a custom field. Values follow renameOptions, which applies before options sets the list.',
  adminOnly: true,
  input: (s) =>
    s.object({
      id: s.id,
      changes: settings(s).extend({
        renameOptions: s.array(s.object({ from: s.string(), to: s.string() })).optional(),
      }),
      ...s.edit,
    }),
  *run(tx, { id, changes }): Step<CustomFieldDef> {
    let field = yield* visible(tx, 'fieldDef', id, 'field');
    if (changes.type && changes.type !== field.type) {
      const values = yield* tx.where('fieldValue', 'fieldId', id);
      if (values.some(({ value }) => value !== '')) {
        throw new Refusal('invalid', { field: 'type' }, 'type cannot change once the field has a value.');
      }
    }
    if (changes.renameOptions?.length) field = yield* withRenames(tx, field, changes.renameOptions);
    return tx.put(yield* withSettings(tx, field, changes));
  },
});
