import { expect, test } from 'vitest';
import { createAdmin, createFirm, type Member } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();
const found = async (member: Member, q: string) =>
  (await member.get(`/search?q=${encodeURIComponent(q)}`)).items.map((item: { title: string }) => item.title);

test('finds cards and collections that hold every word, in any order, case or accents', async () => {
  const { admin, worker, board, addCard } = await createFirm(server.url);
  await addCard('Café Zoë', { description: 'Repair the roof' });
  await addCard('Cafe De Brug');
  await admin.act('createCollection', { boardId: board.id, title: 'Roofs of cafés' });
  expect(await found(worker, ' ROOF cafè ')).toEqual(['Roofs of cafés', 'Café Zoë']);
  expect(await found(worker, '#2')).toEqual(['Cafe De Brug']);
  expect(await found(worker, ' ')).toEqual([]);
});

test.each(['%', '_', '!', '\\', "'"])('%s is an ordinary character', async (mark) => {
  const { admin, addCard } = await createFirm(server.url);
  await addCard('Plain');
  await addCard(`a${mark}b`);
  expect(await found(admin, mark)).toEqual([`a${mark}b`]);
});

test('leaves out the trash, boards that I may not see, and other workspaces', async () => {
  const { admin, worker, addCard } = await createFirm(server.url);
  const closed = await admin.act('createBoard', { name: 'Office', roleIds: [] });
  await admin.act('createCollection', { boardId: closed.id, title: 'Roof prices' });
  await admin.act('deleteCard', { id: (await addCard('Old roof')).id });
  expect(await found(admin, 'roof')).toEqual(['Roof prices']);
  expect(await found(worker, 'roof')).toEqual([]);
  expect(await found(await createAdmin(server.url), 'roof')).toEqual([]);
});

test('pages give every match once', async () => {
  const { admin, board, addCard } = await createFirm(server.url);
  await admin.act('createCollection', { boardId: board.id, title: 'Panels' });
  await Promise.all(Array.from({ length: 101 }, (_, index) => addCard(`Panel ${index}`)));
  const first = await admin.get('/search?q=panel');
  const second = await admin.get(`/search?q=panel&after=${first.next}`);
  expect([first.items.length, second.items.length, second.next]).toEqual([100, 2, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(102);
});

test.each(['', '?q=a&after=x', '?q=%00', `?q=${'a'.repeat(501)}`])('bad query %# is refused', async (query) => {
  expect((await (await createAdmin(server.url)).call('GET', `/search${query}`)).status).toBe(400);
});
