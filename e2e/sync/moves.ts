import { addDays, utcDateOf } from '@cards/domain/calendar';
import { BULK_ACTIONS } from '@cards/domain/commands/cards/bulk';
import { baseOf } from '@cards/domain/commands/lastWrite';
import { STATUSES } from '@cards/domain/records';

/** What a simulated user can see and draw from. */
export function handOf(random, replica) {
  return {
    random,
    any: (kind) => random.pick(replica.all(kind)),
    word: () => `word ${random.below(1000)}`,
    date: () => addDays(utcDateOf(Date.now()), random.below(7) - 2),
    edit: (record, changes) => ({ id: record.id, changes, base: baseOf(record, changes) }),
    addOrRemove: (id) => ({ [random.pick(['add', 'remove'])]: [id] }),
  };
}

/** For each command, random arguments. A move may throw a TypeError when there is nothing yet to act on. */
export const MOVES = {
  createCard: ({ any, word, date, random }) => ({
    stageId: any('stage').id,
    title: word(),
    startDate: date(),
    checklist: [word(), word()],
    parentCardId: random.chance(0.2) ? any('card').id : null,
  }),
  editCard: ({ any, word, date, edit, random }) =>
    edit(
      any('card'),
      random.pick([
        { title: word() },
        { description: word() },
        { status: random.pick(STATUSES) },
        { startDate: date(), endDate: null },
        { stageId: any('stage').id },
        { locked: random.chance(0.5) },
      ]),
    ),
  changeCardResources: ({ any, addOrRemove }) => ({ id: any('card').id, ...addOrRemove(any('user').id) }),
  changeCardLabels: ({ any, addOrRemove }) => ({ id: any('card').id, ...addOrRemove(any('label').id) }),
  duplicateCard: ({ any }) => ({ id: any('card').id }),
  deleteCard: ({ any }) => ({ id: any('card').id }),
  restoreCard: ({ any }) => ({ id: any('card').id }),
  bulkEditCards: ({ any, random }) => ({
    cardIds: [any('card').id, any('card').id, any('card').id],
    action: random.pick(BULK_ACTIONS),
    status: random.pick(STATUSES),
    stageId: any('stage').id,
    resourceIds: [any('user').id],
    labelIds: [any('label')?.id].filter(Boolean),
  }),
  createLabel: ({ random }) => ({ name: random.pick(['Roof', 'roof', 'Urgent']), color: '#D97706' }),

  addComment: ({ any, word, random }) => {
    const original = random.chance(0.3) ? any('comment') : undefined;
    return {
      cardId: original?.cardId ?? any('card').id,
      replyToId: original?.id,
      body: word(),
      mentions: [any('user').id],
    };
  },
  editComment: ({ any, word }) => ({ id: any('comment').id, changes: { body: word(), mentions: [any('user').id] } }),
  deleteComment: ({ any }) => ({ id: any('comment').id }),
  logTime: ({ any, date, random }) => ({
    cardId: any('card').id,
    start: `${date()}T08:00:00.000Z`,
    minutes: 1 + random.below(240),
  }),

  addChecklistItem: ({ any, word }) => ({ cardId: any('card').id, text: word() }),
  addChecklistItems: ({ any, word }) => ({ cardId: any('card').id, texts: [word(), word()] }),
  editChecklistItem: ({ any, word, edit, random }) =>
    edit(
      any('checklistItem'),
      random.pick([
        { text: word() },
        { done: random.chance(0.5) },
        { position: any('checklistItem').position },
        { order: random.below(4) },
      ]),
    ),
  deleteChecklistItem: ({ any }) => ({ id: any('checklistItem').id }),
  restoreChecklistItem: ({ any }) => ({ id: any('checklistItem').id }),

  createCustomField: ({ word, random }) => ({
    name: word(),
    type: random.pick(['text', 'select']),
    options: ['Flat', 'Tiled'],
  }),
  editCustomField: ({ any, word, random }) => ({
    id: any('fieldDef').id,
    changes: random.pick([{ archived: random.chance(0.5) }, { renameOptions: [{ from: 'Flat', to: word() }] }]),
  }),
  setFieldValue: ({ any, random }) => ({
    cardId: any('card').id,
    fieldId: any('fieldDef').id,
    value: random.pick(['Flat', 'Tiled', '']),
  }),

  pickCard: ({ any, date }) => ({ cardId: any('card').id, date: date() }),
  unpickCard: ({ any, date }) => ({ cardId: any('planEntry').cardId, date: date() }),
  movePick: ({ any, date }) => ({ cardId: any('planEntry').cardId, date: date(), to: date() }),
  orderDay: ({ any, date }) => ({ date: date(), cardIds: [any('card').id, any('card').id] }),

  createCollection: ({ any, word }) => ({ boardId: any('board').id, title: word() }),

  editProfile: ({ random }) => ({ changes: { workingHours: random.below(10) } }),
  createBoard: ({ word }) => ({ name: word(), stages: [word()] }),
  createStage: ({ any, word }) => ({ boardId: any('board').id, name: word() }),
  createRole: ({ word }) => ({ name: word() }),
  shareBoardView: ({ any }) => ({ id: any('board').id, viewType: 'agenda', roleIds: [any('role').id] }),
};
