import { VIEW_TYPES } from '@cards/domain/records';
import { expect, test } from 'vitest';
import { createFirm } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();

test('the trash lists deleted cards with their date, the latest first, until they are restored', async () => {
  const { worker, addCard } = await createFirm(server.url);
  await addCard('Kept');
  const first = await worker.act('deleteCard', { id: (await addCard('First')).id });
  const second = await worker.act('deleteCard', { id: (await addCard('Second')).id });
  expect(first.deletedAt).toEqual(expect.any(String));
  expect(await worker.get('/trash')).toEqual({ items: [second, first], next: null });
  await worker.act('restoreCard', { id: second.id });
  expect((await worker.get('/trash')).items).toEqual([first]);
});

test('the trash holds nothing from a board that I may not see', async () => {
  const { admin, worker, board, addCard } = await createFirm(server.url);
  await admin.act('deleteCard', { id: (await addCard('Prices')).id });
  for (const viewType of VIEW_TYPES) await admin.act('shareBoardView', { id: board.id, viewType, roleIds: [] });
  expect((await worker.get('/trash')).items).toEqual([]);
  expect((await admin.get('/trash')).items).toHaveLength(1);
});
