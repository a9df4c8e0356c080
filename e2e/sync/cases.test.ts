import { baseOf } from '@cards/domain/commands/lastWrite';
import { VIEW_TYPES } from '@cards/domain/records';
import { createFirm } from '@cards/server/testing/client';
import { serverForFile } from '@cards/server/testing/server';
import { expect, test } from 'vitest';
import { watchSelection } from '../../mobile/services/sync/selection';
import { Device, syncedDevice } from './device';

const server = serverForFile();
const today = new Date().toISOString().slice(0, 10);

async function twoDevices() {
  const firm = await createFirm(server.url);
  const card = await firm.addCard('Install panel', { startDate: today, resourceIds: [firm.worker.id] });
  return { ...firm, card, a: await syncedDevice(server, firm.admin), b: await syncedDevice(server, firm.worker) };
}

const edit = (device, id, changes) =>
  device.dispatch('editCard', { id, changes, base: baseOf(device.replica.get('card', id), changes) });

const eventsOf = (device, cardId, type) =>
  device.replica.where('event', 'cardId', cardId).filter((event) => event.type === type);

test('a card made offline arrives once, through a restart and a lost reply', async () => {
  const { b, stage } = await twoDevices();
  const { id } = b.dispatch('createCard', { stageId: stage.id, title: 'Fit meter' });
  await b.restart();
  expect(b.replica.isPending(id)).toBe(true);
  b.fault = () => 'reply lost';
  await expect(b.sync()).rejects.toThrow();
  b.fault = () => 'none';
  await b.sync();
  expect(b.replica.all('card').filter(({ title }) => title === 'Fit meter')).toMatchObject([{ id, number: 2 }]);
  expect(eventsOf(b, id, 'created')).toHaveLength(1);
  expect(b.replica.isPending(id)).toBe(false);
});

test('nothing vanishes when the download ends before the upload', async () => {
  const { b, stage, addCard } = await twoDevices();
  const { id } = b.dispatch('createCard', { stageId: stage.id, title: 'Fit meter', checklist: ['a', 'b', 'c'] });
  const counts = new Set();
  b.replica.version.subscribe(() => counts.add(b.replica.where('checklistItem', 'cardId', id).length));
  await addCard('Another');
  await b.engine.pull();
  await b.sync();
  expect([...counts]).toEqual([3]);
});

test('a clock that says 2031 wins nothing, and leaves no trace', async () => {
  const { a, b, card } = await twoDevices();
  b.clockError = 4 * 365 * 86_400_000;
  edit(b, card.id, { status: 'blocked' });
  b.clockError += 60_000;
  edit(a, card.id, { status: 'done' });
  await a.sync();
  await b.sync();
  expect(b.replica.get('card', card.id).status).toBe('done');
  expect(JSON.stringify(b.replica.asConfirmed())).not.toMatch(
    new RegExp(`"${new Date(Date.now() + b.clockError).getFullYear()}-`),
  );
});

test.each(['earlier', 'later'])('both descriptions are kept when the %s edit arrives first', async (first) => {
  const { a, b, card, worker } = await twoDevices();
  edit(b, card.id, { description: 'From Bram' });
  await new Promise((resolve) => setTimeout(resolve, 5));
  edit(a, card.id, { description: 'From Noor' });

  for (const device of first === 'earlier' ? [b, a, b] : [a, b]) await device.sync();
  expect(b.replica.get('card', card.id).description).toBe('From Noor');
  expect(eventsOf(b, card.id, 'overwritten')).toMatchObject([
    { payload: { kept: { description: 'From Noor' }, lost: { description: 'From Bram' }, lostBy: worker.id } },
  ]);
  expect(b.replica.all('notice').map(({ type }) => type)).toContain('overwritten');
});

test('an expired token is refreshed once for five requests, and a lost refresh reply signs nobody out', async () => {
  const { b, card } = await twoDevices();
  b.tokens = { ...b.tokens, accessToken: 'expired' };
  edit(b, card.id, { status: 'done' });
  b.fault = ({ url }) => (url === '/auth/refresh' ? 'reply lost' : 'none');
  await Promise.allSettled(Array.from({ length: 5 }, () => b.engine.sendNow('editProfile', { changes: {} })));
  expect(b.requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  b.fault = () => 'none';
  await b.sync();
  expect(b.status).toMatchObject({ signedOut: false, waiting: 0 });
  expect(b.replica.get('card', card.id).status).toBe('done');
});

test('an ended sign-in pauses the queue and rolls nothing back', async () => {
  const { b, card, worker } = await twoDevices();
  await worker.call('POST', '/auth/logout');
  edit(b, card.id, { status: 'done' });
  await expect(b.sync()).rejects.toThrow();
  expect(b.status).toMatchObject({ signedOut: true, waiting: 1 });
  expect(b.replica.get('card', card.id).status).toBe('done');
});

test('a lost board leaves memory and disk, and comes back whole', async () => {
  const { admin, b, board } = await twoDevices();
  const share = async (roleIds) => {
    for (const viewType of VIEW_TYPES) await admin.act('shareBoardView', { id: board.id, viewType, roleIds });
    await b.sync();
  };
  await share([]);
  await b.restart({ hydrate: false });
  expect(b.replica.all('card')).toEqual([]);
  expect(JSON.stringify(await b.engine.ports.log.readAfter(0, 100))).not.toContain('Install panel');
  await share(admin.session.user.roleIds);
  expect(b.replica.all('card')).toHaveLength(1);
});

test('a refused edit rolls back, keeps its text, and does not stop the queue', async () => {
  const { admin, b, card } = await twoDevices();
  edit(b, card.id, { title: 'Typed on the roof' });
  edit(b, card.id, { description: 'Still allowed' });
  await admin.act('editCard', { id: card.id, changes: { locked: true } });
  await b.sync();
  await b.restart();
  expect(b.replica.get('card', card.id)).toMatchObject({ title: 'Install panel', description: 'Still allowed' });
  expect(b.engine.outbox.notSaved.get()).toMatchObject([
    { refusal: { code: 'locked' }, command: { args: { changes: { title: 'Typed on the roof' } } } },
  ]);
});

test('two tabs on one disk lose nothing', async () => {
  const { b, worker, card, stage, addCard } = await twoDevices();
  const tab = await new Device(server, worker, b.disk).restart();
  edit(b, card.id, { status: 'done' });
  await b.engine.outbox.written();
  tab.dispatch('createCard', { stageId: stage.id, title: 'From the other tab' });
  await tab.sync();
  await addCard('From the office');
  await b.sync();
  await tab.restart();
  for (const { replica } of [b, tab]) {
    expect(replica.all('card')).toHaveLength(3);
    expect(eventsOf({ replica }, card.id, 'status_changed')).toHaveLength(1);
  }
});

test('an edit that cannot be put on disk is rolled back and reported', async () => {
  const { b, card } = await twoDevices();
  b.diskFull = true;
  edit(b, card.id, { status: 'done' });
  await expect.poll(() => b.refused).toMatchObject([{ refusal: { code: 'storage_full' } }]);
  expect(b.replica.get('card', card.id).status).toBe('todo');
});

test('the day is there before the rest of the cache is read', async () => {
  const { b, card, addCard } = await twoDevices();
  await addCard('Undated');
  const fresh = await syncedDevice(server, b.member);
  await fresh.restart({ hydrate: false });
  expect(fresh.replica.all('card')).toMatchObject([{ id: card.id }]);
  await fresh.engine.hydrate();
  expect(fresh.replica.all('card')).toHaveLength(2);
});

test('a selection keeps its identity while another card changes', async () => {
  const { b, card, addCard } = await twoDevices();
  const other = await addCard('Other');
  await b.sync();
  const row = watchSelection(b.replica, (view) => ({
    card: view.get('card', card.id),
    pending: view.isPending(card.id),
  }));
  const before = row();
  edit(b, other.id, { status: 'done' });
  expect(row()).toBe(before);
  edit(b, card.id, { status: 'done' });
  expect(row()).toMatchObject({ card: { status: 'done' }, pending: true });
});

test('a lone tick, field, pick or deletion reaches a device that was offline', async () => {
  const { admin, b, card } = await twoDevices();
  const cardId = card.id;
  const item = await admin.act('addChecklistItem', { cardId, text: 'Rails' });
  const field = await admin.act('createCustomField', { name: 'Serial', type: 'text' });
  await b.sync();
  const after = async (name, args) => {
    await admin.act(name, args);
    await b.sync();
    return b.replica;
  };
  expect(
    (await after('editChecklistItem', { id: item.id, changes: { done: true } })).all('checklistItem'),
  ).toMatchObject([{ done: true }]);
  expect((await after('setFieldValue', { cardId, fieldId: field.id, value: 'A1' })).all('fieldValue')).toMatchObject([
    { value: 'A1' },
  ]);
  expect((await after('pickCard', { cardId, date: today })).all('planEntry')).toHaveLength(1);
  expect((await after('deleteCard', { id: cardId })).get('card', cardId).deletedAt).not.toBeNull();
});

test('two people who tick different items offline both keep their tick', async () => {
  const { admin, a, b, card } = await twoDevices();
  const items = [];
  for (const text of ['Hooks', 'Rails']) items.push(await admin.act('addChecklistItem', { cardId: card.id, text }));
  for (const device of [a, b]) await device.sync();
  [a, b].forEach((device, index) =>
    device.dispatch('editChecklistItem', {
      id: items[index].id,
      changes: { done: true },
      base: baseOf(items[index], { done: true }),
    }),
  );
  for (const device of [a, b, a]) await device.sync();
  expect(a.replica.all('checklistItem')).toMatchObject([{ done: true }, { done: true }]);
});

test('a mention on a board that was just lost leaves no notice', async () => {
  const { admin, worker, b, board, card } = await twoDevices();
  for (const viewType of VIEW_TYPES) await admin.act('shareBoardView', { id: board.id, viewType, roleIds: [] });
  await admin.act('addComment', { cardId: card.id, body: 'Secret', mentions: [worker.id] });
  await b.sync();
  expect([b.replica.all('notice'), b.replica.all('comment')]).toEqual([[], []]);
});
