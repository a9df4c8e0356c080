import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { VIEW_TYPES } from '@cards/domain/records';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { call, createFirm } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();
const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const typesOf = (store, cardId) => store.where('event', 'cardId', cardId).map((event) => event.type);

test('a create answers 201, takes a client id, and numbers the card', async () => {
  const { admin, stage } = await createFirm(server.url);
  const id = randomUUID();
  const created = await admin.call('POST', '/cards', { id, stageId: stage.id, title: '  Install panel ' });
  expect(created).toMatchObject({
    status: 201,
    body: { id, title: 'Install panel', number: 1, status: 'todo', weight: 1 },
  });
  expect((await admin.call('POST', '/cards', { id, stageId: stage.id, title: 'Again' })).status).toBe(409);
});

test.each([
  [{ title: '  ' }, 'title'],
  [{ title: 'x'.repeat(501) }, 'title'],
  [{ title: 'a\0b' }, 'title'],
  [{ title: 7 }, 'title'],
  [{ startDate: '2027-02-30' }, 'startDate'],
  [{ startDate: '2027-03-10', endDate: '2027-03-09' }, 'endDate'],
  [{ plannedHours: -1 }, 'plannedHours'],
  [{ resourceIds: [randomUUID()] }, 'resourceIds'],
])('bad input %# names its field and changes nothing', async (details, field) => {
  const { admin, stage } = await createFirm(server.url);
  const { status, body } = await admin.call('POST', '/cards', { stageId: stage.id, title: 'Fine', ...details });
  expect(status).toBe(400);
  expect(body.error.message).toContain(field);
  expect((await admin.pullAll()).all('card')).toEqual([]);
});

test('each status, date, resource and stage change writes an event', async () => {
  const { admin, worker, addCard, nextStage } = await createFirm(server.url);
  const { id } = await addCard('Install panel');
  const changes = { status: 'done', startDate: '2027-03-10', stageId: nextStage.id, resourceIds: [worker.id] };
  expect(await admin.act('editCard', { id, changes })).toMatchObject({ ...changes, completedBy: admin.id });
  expect(typesOf(await admin.pullAll(), id).sort()).toEqual([
    'created',
    'dates_changed',
    'resources_changed',
    'stage_changed',
    'status_changed',
  ]);
});

test('the last write wins for each field, and the loser still gets 200', async () => {
  const { admin, worker, stage } = await createFirm(server.url);
  const { id } = await admin.act('createCard', { stageId: stage.id, title: 'First' }, { 'x-edit-time': ago(10) });
  await admin.act('editCard', { id, changes: { title: 'Newer' }, updatedAt: ago(1) });
  const card = await worker.act('editCard', { id, changes: { title: 'Older', weight: 2 }, updatedAt: ago(5) });
  expect(card).toMatchObject({ title: 'Newer', weight: 2 });
  expect(typesOf(await admin.pullAll(), id)).toContain('overwritten');
});

test('a lock stops members, not admins, and only its owner or an admin lifts it', async () => {
  const { admin, worker, addCard, nextStage } = await createFirm(server.url);
  const { id } = await addCard('Locked', { locked: true });
  for (const changes of [{ title: 'x' }, { status: 'done' }, { endDate: '2027-03-10' }, { stageId: nextStage.id }]) {
    expect(await worker.attempt('editCard', { id, changes })).toMatchObject({
      status: 409,
      body: { error: { code: 'locked' } },
    });
  }
  expect((await worker.attempt('deleteCard', { id })).status).toBe(409);
  expect((await worker.attempt('editCard', { id, changes: { locked: false } })).status).toBe(403);
  expect((await worker.attempt('editCard', { id, changes: { description: 'Open' } })).status).toBe(200);
  expect((await admin.attempt('editCard', { id, changes: { status: 'done' } })).status).toBe(200);
});

test('a repeated Idempotency-Key applies once', async () => {
  const { admin, stage } = await createFirm(server.url);
  const send = () => admin.act('createCard', { stageId: stage.id, title: 'Once' }, { 'idempotency-key': 'any text' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  expect((await admin.pullAll()).all('card')).toHaveLength(1);
});

test('a restore brings back what that deletion took, and nothing deleted before it', async () => {
  const { admin, addCard } = await createFirm(server.url);
  const parent = await addCard('Parent');
  const [early, late] = [
    await addCard('Early', { parentCardId: parent.id }),
    await addCard('Late', { parentCardId: parent.id }),
  ];
  await admin.act('deleteCard', { id: early.id });
  await admin.act('deleteCard', { id: parent.id });
  expect((await admin.get(`/cards/${late.id}`)).deletedAt).not.toBeNull();
  await admin.act('restoreCard', { id: parent.id });
  expect((await admin.get(`/cards/${late.id}`)).deletedAt).toBeNull();
  expect((await admin.get(`/cards/${early.id}`)).deletedAt).not.toBeNull();
});

test('a card that I may not see answers 404', async () => {
  const { admin, worker, board, addCard } = await createFirm(server.url);
  const { id } = await addCard('Private');
  for (const viewType of VIEW_TYPES) await admin.act('shareBoardView', { id: board.id, viewType, roleIds: [] });
  expect((await worker.call('GET', `/cards/${id}`)).status).toBe(404);
  expect((await worker.attempt('editCard', { id, changes: { title: 'x' } })).status).toBe(404);
  expect((await worker.pullAll()).all('card')).toEqual([]);
  expect((await call(server.url, 'GET', `/cards/${id}`)).status).toBe(401);
});

test('the feed pages through a large board without a gap', async () => {
  const { admin, addCard } = await createFirm(server.url);
  const checklist = Array.from({ length: 1000 }, (_, index) => `Item ${index}`);
  for (let count = 0; count < 5; count++) await addCard('Long', { checklist });
  expect((await admin.get('/sync')).more).toBe(true);
  expect((await admin.pullAll()).all('checklistItem')).toHaveLength(5000);
});

test("a write reaches a colleague's socket", async () => {
  const { worker, addCard } = await createFirm(server.url);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`);
  const types = [];
  socket.on('message', (data) => types.push(JSON.parse(data).type));
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken: worker.session.accessToken }));
  await once(socket, 'message');
  await addCard('Install panel');
  await expect.poll(() => types).toEqual(['ready', 'card.updated', 'event.created']);
  socket.close();
});

test('the OpenAPI document lists the routes, and needs no token', async () => {
  const { body } = await call(server.url, 'GET', '/openapi.json');
  expect(Object.keys(body.paths['/cards/{id}']).sort()).toEqual(['delete', 'get', 'patch']);
});
