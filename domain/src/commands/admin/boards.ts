import { stableId } from '../../ids';
import { LIMITS } from '../../limits';
import { type Board, type Stage, VIEW_TYPES, type ViewType } from '../../records';
import { Refusal } from '../../refusal';
import { requiredLine } from '../../text';
import { command } from '../define';
import { distinct, newId, orderAfter, visible } from '../guards';
import type { Step, Transaction } from '../transaction';

function* shareView(tx: Transaction, boardId: string, viewType: ViewType, roleIds: string[]): Step<void> {
  for (const share of yield* tx.where('share', 'boardId', boardId)) {
    if (share.viewType === viewType && !roleIds.includes(share.roleId)) tx.remove(share);
  }
  for (const roleId of roleIds) {
    yield* visible(tx, 'role', roleId, 'roleIds');
    tx.put({ kind: 'share', id: stableId('share', boardId, viewType, roleId), boardId, viewType, roleId });
  }
}

function* addStage(tx: Transaction, boardId: string, id: string, name: string): Step<Stage> {
  const order = orderAfter(yield* tx.where('stage', 'boardId', boardId));
  return tx.put({ kind: 'stage', id, boardId, name: requiredLine(name, 'name', LIMITS.name), order });
}

export const createBoard = command({
  route: 'POST /boards',
  summary: 'Create a board. Its views are shared with Everyone, unless roleIds names other roles.',
  creates: true,
  adminOnly: true,
  input: (s) =>
    s.object({
      id: s.id.optional(),
      name: s.string(),
      roleIds: s.ids.optional(),
      stages: s.array(s.string()).max(50).optional(),
    }),
  *run(tx, { id, name, roleIds, stages = [] }): Step<Board> {
    const boards = yield* tx.all('board');
    if (boards.length >= LIMITS.boards) throw new Refusal('too_many', { field: 'boards', limit: LIMITS.boards });
    const board = tx.put({
      kind: 'board',
      id: yield* newId(tx, 'board', id),
      workspaceId: tx.actor.workspaceId,
      name: requiredLine(name, 'name', LIMITS.name),
      order: orderAfter(boards),
    });
    const everyone = (yield* tx.all('role')).filter((role) => role.isEveryone).map((role) => role.id);
    for (const viewType of VIEW_TYPES) yield* shareView(tx, board.id, viewType, roleIds ?? everyone);
    for (const [index, stage] of stages.entries()) {
      yield* addStage(tx, board.id, tx.deriveId('stage', String(index)), stage);
    }
    return board;
  },
});

export const shareBoardView = command({
  route: 'PUT /boards/:id/shares/:viewType',
  summary: 'Set the roles that one view of a board is shared with.',
  adminOnly: true,
  input: (s) => s.object({ id: s.id, viewType: s.enum(VIEW_TYPES), roleIds: s.ids }),
  *run(tx, { id, viewType, roleIds }) {
    yield* visible(tx, 'board', id);
    yield* shareView(tx, id, viewType, roleIds);
    return { boardId: id, viewType, roleIds: distinct(roleIds) };
  },
});

export const createStage = command({
  route: 'POST /stages',
  summary: 'Add a stage at the end of a board.',
  creates: true,
  adminOnly: true,
  input: (s) => s.object({ id: s.id.optional(), boardId: s.id, name: s.string() }),
  *run(tx, { id, boardId, name }) {
    yield* visible(tx, 'board', boardId, 'boardId');
    return yield* addStage(tx, boardId, yield* newId(tx, 'stage', id), name);
  },
});
