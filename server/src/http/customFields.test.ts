import type { FieldType } from '@cards/domain/records';
import { expect, test } from 'vitest';
import { createFirm } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();

async function cardWithField(type: FieldType) {
  const firm = await createFirm(server.url);
  const { id: cardId } = await firm.addCard('Install panels');
  const { id } = await firm.admin.act('createCustomField', { name: 'Roof', type, options: ['Flat', 'Tiled'] });
  const set = (value, updatedAt?: string) =>
    firm.worker.attempt('setFieldValue', { cardId, fieldId: id, value, updatedAt });
  const edit = (changes, by = firm.admin) => by.attempt('editCustomField', { id, changes });
  const stored = async () => (await firm.worker.get(`/cards/${cardId}/fields`)).items[0]?.value;
  return { ...firm, set, edit, stored };
}

test.each([
  ['number', '4,350', '4350', 'many'],
  ['number', '4.350', '4.35', '1e999'],
  ['number', 0, '0', true],
  ['date', '2027-03-10', '2027-03-10', '2027-02-30'],
  ['checkbox', true, 'true', 'yes'],
  ['select', 'Flat', 'Flat', 'Thatched'],
  ['text', ' South ', 'South', 'a\0b'],
] as const)('a %s field stores %j as %j and refuses %j', async (type, good, form, bad) => {
  const { set, stored } = await cardWithField(type);
  await set(good);
  expect((await set(bad)).status).toBe(400);
  expect(await stored()).toBe(form);
  await set(null);
  expect(await stored()).toBe('');
});

test('the later value wins, in whatever order they arrive', async () => {
  const { set, stored } = await cardWithField('text');
  await set('first', '2020-01-01T00:00:00Z');
  await set('third', '2020-01-03T00:00:00Z');
  expect((await set('second', '2020-01-02T00:00:00Z')).status).toBe(200);
  expect(await stored()).toBe('third');
});

test('values follow a renamed option, also late ones, and outlive a removed one', async () => {
  const { set, edit, stored } = await cardWithField('select');
  await set('Flat');
  await edit({ renameOptions: [{ from: 'Flat', to: 'Level' }] });
  expect(await stored()).toBe('Level');
  expect((await set('Flat')).body.value).toBe('Level');
  await edit({ options: ['Tiled'] });
  expect(await stored()).toBe('Level');
  await set('Tiled');
  expect((await set('Level')).status).toBe(400);
});

test('only admins edit a field, a value fixes its type, and archiving keeps the value', async () => {
  const { worker, set, edit, stored } = await cardWithField('text');
  expect((await edit({ name: 'Mine' }, worker)).status).toBe(403);
  expect((await edit({ type: 'number' })).status).toBe(200);
  await set('1');
  expect((await edit({ type: 'date' })).status).toBe(400);
  await edit({ archived: true });
  expect((await set('2')).status).toBe(400);
  expect(await stored()).toBe('1');
  expect((await worker.get('/custom-fields')).items).toMatchObject([{ archived: true }]);
});

test('a field for other boards takes no value', async () => {
  const { admin, set, edit } = await cardWithField('text');
  await edit({ boardIds: [(await admin.act('createBoard', { name: 'Office' })).id] });
  expect((await set('South')).body.error.code).toBe('other_board');
});
