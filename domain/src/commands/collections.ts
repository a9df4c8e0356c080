import { LIMITS } from '../limits';
import { amountUpTo } from '../numbers';
import { BUDGET_MODES, type Collection } from '../records';
import { Refusal } from '../refusal';
import { requiredLine } from '../text';
import { command } from './define';
import { newId, visible } from './guards';
import type { Step } from './transaction';

function cleanBudget(hours: number | null): number | null {
  if (hours === 0) throw new Refusal('invalid', { field: 'budgetHours' }, 'budgetHours must be above 0, or null.');
  return hours === null ? null : amountUpTo(hours, 'budgetHours', LIMITS.hours);
}

export const createCollection = command({
  route: 'POST /collections',
  summary: 'Create a collection.',
  creates: true,
  adminOnly: true,
  input: (s) =>
    s.object({
      id: s.id.optional(),
      boardId: s.id,
      title: s.string(),
      budgetHours: s.number().nullish(),
      budgetMode: s.enum(BUDGET_MODES).optional(),
    }),
  *run(tx, { id, boardId, title, budgetHours = null, budgetMode = 'status' }): Step<Collection> {
    yield* visible(tx, 'board', boardId, 'boardId');
    return tx.put({
      kind: 'collection',
      id: yield* newId(tx, 'collection', id),
      boardId,
      title: requiredLine(title, 'title', LIMITS.title),
      budgetHours: cleanBudget(budgetHours),
      budgetMode,
      deletedAt: null,
      deletionId: null,
      ...tx.freshStamps(),
    });
  },
});
