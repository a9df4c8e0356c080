import { randomUUID } from 'node:crypto';
import { BULK_ACTIONS } from '@cards/domain/commands/cards/bulk';
import { expect, test } from 'vitest';
import { createFirm } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();

test.each(BULK_ACTIONS)('%s acts on two cards and skips the locked one, for an admin too', async (action) => {
  const { admin, worker, nextStage, addCard } = await createFirm(server.url);
  const label = await admin.act('createLabel', { name: 'Roof', color: '#D97706' });
  const cards = [await addCard('One'), await addCard('Two')];
  const locked = await addCard('Locked', { locked: true });
  const [args, outcome] = {
    status: [{ status: 'done' }, { status: 'done', completedBy: admin.id }],
    resources: [{ resourceIds: [worker.id] }, { resourceIds: [worker.id] }],
    labels: [{ labelIds: [label.id] }, { labelIds: [label.id] }],
    stage: [{ stageId: nextStage.id }, { stageId: nextStage.id }],
    duplicate: [{}, { deletedAt: null }],
    lock: [{}, { locked: true, lockedBy: admin.id }],
    delete: [{}, { deletedAt: expect.any(String) }],
  }[action] as [object, object];

  const cardIds = [...cards, locked, ...cards].map(({ id }) => id);
  const { status, body } = await admin.call('POST', '/cards/bulk', { cardIds, action, ...args });
  expect([status, body]).toEqual([200, { updated: 2, skippedLocked: 1 }]);
  const store = await admin.pullAll();
  for (const { id } of cards) expect(store.get('card', id)).toMatchObject(outcome);
  expect(store.get('card', locked.id)).toEqual(locked);
  expect(store.all('card')).toHaveLength(action === 'duplicate' ? 5 : 3);
});

test('taking one person off leaves the others', async () => {
  const { admin, worker, addCard } = await createFirm(server.url);
  const { id } = await addCard('Roof', { resourceIds: [admin.id, worker.id] });
  await worker.act('bulkEditCards', { cardIds: [id], action: 'resources', remove: [admin.id] });
  expect((await worker.get(`/cards/${id}`)).resourceIds).toEqual([worker.id]);
});

test('a subcard chosen with its parent is copied once, and is restored with it', async () => {
  const { admin, addCard } = await createFirm(server.url);
  const parent = await addCard('Parent');
  const subcard = await addCard('Subcard', { parentCardId: parent.id });
  const cardIds = [subcard.id, parent.id];
  await admin.act('bulkEditCards', { cardIds, action: 'duplicate' });
  expect((await admin.pullAll()).all('card')).toHaveLength(4);
  expect(await admin.act('bulkEditCards', { cardIds, action: 'delete' })).toEqual({ updated: 2, skippedLocked: 0 });
  expect(await admin.act('bulkEditCards', { cardIds, action: 'lock' })).toEqual({ updated: 0, skippedLocked: 0 });
  await admin.act('restoreCard', { id: parent.id });
  expect(await admin.get(`/cards/${subcard.id}`)).toMatchObject({ deletedAt: null, parentCardId: parent.id });
});

test('a locked subcard keeps its parent out of a bulk deletion', async () => {
  const { admin, addCard } = await createFirm(server.url);
  const { id } = await addCard('Parent');
  await addCard('Subcard', { parentCardId: id, locked: true });
  const result = await admin.act('bulkEditCards', { cardIds: [id], action: 'delete' });
  expect(result).toEqual({ updated: 0, skippedLocked: 1 });
});

test('a refusal changes no card', async () => {
  const { admin, nextStage, addCard } = await createFirm(server.url);
  const card = await addCard('Roof');
  const office = await admin.act('createBoard', { name: 'Office' });
  const inbox = await admin.act('createStage', { boardId: office.id, name: 'Inbox' });
  const elsewhere = await addCard('Invoice', { stageId: inbox.id });
  const errorOf = async (args: object) =>
    (await admin.call('POST', '/cards/bulk', { cardIds: [card.id], action: 'lock', ...args })).body.error;

  expect(await errorOf({ action: 'status' })).toMatchObject({ code: 'required', field: 'status' });
  expect(await errorOf({ action: 'labels' })).toMatchObject({ code: 'required', field: 'labelIds' });
  expect(await errorOf({ cardIds: [card.id, randomUUID()] })).toMatchObject({ code: 'not_found' });
  expect(await errorOf({ cardIds: Array(501).fill(card.id) })).toMatchObject({ code: 'too_many', limit: 500 });
  const acrossBoards = { cardIds: [card.id, elsewhere.id], action: 'stage', stageId: nextStage.id };
  expect(await errorOf(acrossBoards)).toMatchObject({ code: 'other_board' });
  expect(await admin.get(`/cards/${card.id}`)).toEqual(card);
});
