import { VIEW_TYPES } from '@cards/domain/records';
import { expect, test } from 'vitest';
import { createAdmin, createFirm, type Member } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();
const date = '2027-03-10';
const titlesOn = async (member: Member, day = date) =>
  (await member.get(`/days/${day}`)).items.map((card: { title: string }) => card.title);

test("a card is on its resources' days through its whole range, and not on its creator's", async () => {
  const { admin, worker, addCard } = await createFirm(server.url);
  await addCard('Roof', { startDate: '2027-03-08', endDate: date, resourceIds: [worker.id] });
  for (const day of ['2027-03-08', '2027-03-09', date]) expect(await titlesOn(worker, day)).toEqual(['Roof']);
  for (const day of ['2027-03-07', '2027-03-11']) expect(await titlesOn(worker, day)).toEqual([]);
  expect(await titlesOn(admin)).toEqual([]);
});

test.each(['startDate', 'endDate'])("with no resources and only %s, it is on its creator's one day", async (field) => {
  const { admin, worker, addCard } = await createFirm(server.url);
  await addCard('Quote', { [field]: date });
  expect(await titlesOn(admin)).toEqual(['Quote']);
  for (const day of ['2027-03-09', '2027-03-11']) expect(await titlesOn(admin, day)).toEqual([]);
  expect(await titlesOn(worker)).toEqual([]);
});

test('a pick is mine alone, is made once, and leaves the card as it was', async () => {
  const { admin, worker, addCard } = await createFirm(server.url);
  const card = await addCard('Call supplier');
  const pick = () => worker.call('POST', '/plan-entries', { cardId: card.id, date });
  const first = await pick();
  expect(first).toMatchObject({ status: 201, body: { cardId: card.id, userId: worker.id, date } });
  expect((await pick()).body).toEqual(first.body);
  expect(await worker.get(`/days/${date}`)).toEqual({ items: [card], next: null });
  expect(await titlesOn(admin)).toEqual([]);
});

test('a card that is both picked and dated shows once, in my own order', async () => {
  const { admin, addCard } = await createFirm(server.url);
  const first = await addCard('First', { startDate: date });
  const second = await addCard('Second', { startDate: date });
  await admin.act('pickCard', { cardId: first.id, date });
  await admin.act('orderDay', { date, cardIds: [second.id, first.id] });
  expect(await titlesOn(admin)).toEqual(['Second', 'First']);
});

test('a picked card leaves my day while it is in the trash, or on a board that I lost', async () => {
  const { admin, worker, board, addCard } = await createFirm(server.url);
  const { id } = await addCard('Roof');
  await worker.act('pickCard', { cardId: id, date });
  await admin.act('deleteCard', { id });
  expect(await titlesOn(worker)).toEqual([]);
  expect((await worker.attempt('pickCard', { cardId: id, date })).status).toBe(409);
  await admin.act('restoreCard', { id });
  expect(await titlesOn(worker)).toEqual(['Roof']);
  for (const viewType of VIEW_TYPES) await admin.act('shareBoardView', { id: board.id, viewType, roleIds: [] });
  expect(await titlesOn(worker)).toEqual([]);
});

test("a date that does not exist and another workspace's card are refused", async () => {
  const { admin, addCard } = await createFirm(server.url);
  const { id: cardId } = await addCard('Roof');
  expect((await admin.call('GET', '/days/2027-02-30')).status).toBe(400);
  expect((await admin.attempt('pickCard', { cardId, date: '2027-02-30' })).status).toBe(400);
  expect((await (await createAdmin(server.url)).attempt('pickCard', { cardId, date })).status).toBe(404);
});
