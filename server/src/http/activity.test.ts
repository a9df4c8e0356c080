import { VIEW_TYPES } from '@cards/domain/records';
import { expect, test } from 'vitest';
import { createAdmin, createFirm } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();
const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const noticesOf = async (member, entryId) =>
  (await member.pullAll())
    .all('notice')
    .filter((notice) => notice.entryId === entryId)
    .map((notice) => notice.type);

test('a comment tells each person once, and never its author', async () => {
  const { admin, worker, addCard } = await createFirm(server.url);
  const { id: cardId } = await addCard('Install panel', { resourceIds: [admin.id, worker.id], locked: true });
  const first = await worker.call('POST', `/cards/${cardId}/comments`, { body: ' Which roof? ' });
  expect(first).toMatchObject({ status: 201, body: { body: 'Which roof?', authorId: worker.id, mentions: [] } });
  const replyToId = first.body.id;
  const reply = await admin.act('addComment', { cardId, body: 'South', replyToId });
  const mention = await admin.act('addComment', { cardId, body: '@Bram', replyToId, mentions: [worker.id] });
  expect(await noticesOf(admin, replyToId)).toEqual(['commented']);
  expect(await noticesOf(worker, replyToId)).toEqual([]);
  expect(await noticesOf(worker, reply.id)).toEqual(['replied']);
  expect(await noticesOf(worker, mention.id)).toEqual(['mentioned']);
});

test('a bad comment is refused, and a late one on a trashed card is kept', async () => {
  const { admin, addCard } = await createFirm(server.url);
  const { id: cardId } = await addCard('Install panel');
  const elsewhere = await admin.act('addComment', { cardId: (await addCard('Other')).id, body: 'Hi' });
  const codeFor = async (args) => (await admin.attempt('addComment', { cardId, body: 'Hi', ...args })).body.error?.code;
  expect(await codeFor({ body: ' ' })).toBe('required');
  expect(await codeFor({ body: 'x'.repeat(20_001) })).toBe('too_long');
  expect(await codeFor({ replyToId: elsewhere.id })).toBe('invalid');
  await admin.act('deleteCard', { id: cardId });
  expect(await codeFor({})).toBeUndefined();
});

test('a mention of someone without access is dropped', async () => {
  const { admin, worker, board, addCard } = await createFirm(server.url);
  const { id: cardId } = await addCard('Install panel');
  for (const viewType of VIEW_TYPES) await admin.act('shareBoardView', { id: board.id, viewType, roleIds: [] });
  const comment = await admin.act('addComment', { cardId, body: '@Bram', mentions: [worker.id] });
  expect(comment.mentions).toEqual([]);
  expect((await worker.attempt('addComment', { cardId, body: 'Hi' })).status).toBe(404);
});

test('only its author edits a comment, and deleting leaves a marker', async () => {
  const { admin, worker, addCard } = await createFirm(server.url);
  const { id: cardId } = await addCard('Install panel');
  const { id } = await admin.act('addComment', { cardId, body: 'Frist' });
  expect((await worker.attempt('editComment', { id, changes: { body: 'Mine' } })).status).toBe(403);
  expect((await worker.attempt('deleteComment', { id })).status).toBe(403);
  await admin.act('editComment', { id, changes: { body: 'First', mentions: [worker.id] } });
  const stale = await admin.act('editComment', { id, changes: { body: 'Stale' }, updatedAt: ago(5) });
  expect(stale).toMatchObject({ body: 'First', editedAt: expect.any(String) });
  expect(await noticesOf(worker, id)).toEqual(['mentioned']);

  await admin.act('deleteComment', { id });
  const { items } = await worker.get(`/cards/${cardId}/activity`);
  expect(items.find((item) => item.id === id)).toMatchObject({ body: '', deletedAt: expect.any(String) });
  expect(await noticesOf(worker, id)).toEqual([]);
  expect((await admin.attempt('editComment', { id, changes: { body: 'Back' } })).status).toBe(404);
});

test('activity pages newest first, through equal times and past a new arrival', async () => {
  const { admin, addCard } = await createFirm(server.url);
  const { id: cardId } = await addCard('Install panel');
  const path = `/cards/${cardId}/activity`;
  const comment = () => admin.act('addComment', { cardId, body: 'Hi' });
  const updatedAt = new Date().toISOString();
  await Promise.all(Array.from({ length: 30 }, comment));
  for (let weight = 2; weight < 112; weight++)
    await admin.act('editCard', { id: cardId, changes: { weight }, updatedAt });

  const first = await admin.get(path);
  await comment();
  const second = await admin.get(`${path}?after=${first.next}`);
  const keys = [...first.items, ...second.items].map((item) => item.createdAt + item.id);
  expect(second.next).toBeNull();
  expect(keys).toHaveLength(141);
  expect(keys).toEqual([...new Set(keys)].sort().reverse());
  expect((await admin.call('GET', `${path}?after=nonsense`)).status).toBe(400);
  expect((await (await createAdmin(server.url)).call('GET', path)).status).toBe(404);
});
