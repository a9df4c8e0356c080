import { expect, test } from 'vitest';
import { createAdmin, createFirm } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();
const start = '2027-03-10T08:00:00+01:00';

test('logged time gets its end and an event', async () => {
  const { worker, addCard } = await createFirm(server.url);
  const { id: cardId } = await addCard('Install panel', { locked: true });
  const log = (minutes) => worker.call('POST', '/time-entries', { cardId, start, minutes });
  expect(await log(90)).toMatchObject({ status: 201, body: { userId: worker.id, end: '2027-03-10T08:30:00.000Z' } });
  for (const minutes of [0, -5, 1.5, 1e15]) expect((await log(minutes)).status).toBe(400);
  const { items } = await worker.get(`/cards/${cardId}/activity`);
  expect(items.filter((item) => item.type === 'time_logged')).toMatchObject([{ payload: { minutes: 90 } }]);
});

test('a summary counts subcards, and not the trash', async () => {
  const { admin, worker, board, addCard } = await createFirm(server.url);
  const { id: collectionId } = await admin.act('createCollection', {
    boardId: board.id,
    title: 'Roof',
    budgetHours: 8,
  });
  const card = await addCard('Rails', { collectionId, status: 'done', plannedHours: 4 });
  const subcard = await addCard('Bolts', { parentCardId: card.id, plannedHours: 2.5 });
  const trashed = await addCard('Dropped', { collectionId, plannedHours: 9 });
  await admin.act('deleteCard', { id: trashed.id });
  for (const { id } of [card, subcard, trashed]) await worker.act('logTime', { cardId: id, start, minutes: 270 });

  const path = `/collections/${collectionId}/summary`;
  const expected = { progress: 50, plannedHours: 6.5, usedHours: 9, budgetPercent: 113, overBudget: true };
  expect(await worker.get(path)).toMatchObject(expected);
  expect((await (await createAdmin(server.url)).call('GET', path)).status).toBe(404);
});
