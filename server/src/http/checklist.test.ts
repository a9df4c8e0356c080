import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAdmin, createFirm } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();

async function cardWith(checklist: string[]) {
  const firm = await createFirm(server.url);
  const { id: cardId } = await firm.addCard('Install panels', { checklist });
  const list = async () => (await firm.worker.get(`/cards/${cardId}/checklist`)).items;
  const texts = async () => (await list()).map(({ text }) => text).join('');
  const events = async () => (await firm.admin.pullAll()).where('event', 'cardId', cardId).map(({ type }) => type);
  return { ...firm, cardId, list, texts, events };
}

test('items are added at the end, one or many, with a whole-number order', async () => {
  const { worker, cardId, list } = await cardWith(['a']);
  const one = { id: randomUUID(), cardId, text: 'b' };
  expect(await worker.attempt('addChecklistItem', one)).toMatchObject({ status: 201, body: { ...one, order: 1 } });
  expect((await worker.attempt('addChecklistItem', one)).status).toBe(409);
  expect((await worker.attempt('addChecklistItems', { cardId, texts: ['c', ' '] })).status).toBe(400);
  await worker.act('addChecklistItems', { cardId, texts: ['c', 'd'] });
  expect((await list()).map(({ text, order }) => text + order)).toEqual(['a0', 'b1', 'c2', 'd3']);
});

test('a tick passes a lock, and an older edit loses with an event', async () => {
  const { admin, worker, cardId, list, events } = await cardWith(['a']);
  const [{ id }] = await list();
  await admin.act('editCard', { id: cardId, changes: { locked: true } });
  await worker.act('editChecklistItem', { id, changes: { done: true } });
  const late = await admin.act('editChecklistItem', {
    id,
    changes: { done: false },
    updatedAt: '2020-01-01T00:00:00Z',
  });
  expect(late).toMatchObject({ done: true, doneBy: worker.id });
  expect(await events()).toEqual(expect.arrayContaining(['item_ticked', 'overwritten']));
});

test('an item moves, and returns to its place after a restore', async () => {
  const { worker, list, texts } = await cardWith(['a', 'b', 'c']);
  const [, , { id }] = await list();
  await worker.act('editChecklistItem', { id, changes: { order: 1 } });
  for (const position of ['', 'a', 'a0!', 'a00']) {
    expect((await worker.attempt('editChecklistItem', { id, changes: { position } })).status).toBe(400);
  }
  await worker.act('deleteChecklistItem', { id });
  expect(await texts()).toBe('ab');
  await worker.act('restoreChecklistItem', { id });
  expect(await texts()).toBe('acb');
});

test('a full checklist takes no new or restored item', async () => {
  const { worker, cardId, list } = await cardWith(Array(1000).fill('a'));
  const [{ id }] = await list();
  expect((await worker.attempt('addChecklistItem', { cardId, text: 'b' })).body.error.code).toBe('too_many');
  await worker.act('deleteChecklistItem', { id });
  await worker.act('addChecklistItem', { cardId, text: 'b' });
  expect((await worker.attempt('restoreChecklistItem', { id })).body.error.code).toBe('too_many');
});

test('another workspace finds no checklist', async () => {
  const { cardId } = await cardWith(['a']);
  expect((await (await createAdmin(server.url)).call('GET', `/cards/${cardId}/checklist`)).status).toBe(404);
});
