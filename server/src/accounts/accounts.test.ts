import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { call, createAdmin, createFirm, Member, PASSWORD } from '../testing/client';
import { serverForFile, startTestServer } from '../testing/server';

const server = serverForFile();
const post = (path: string, body: object) => call(server.url, 'POST', path, body);
const newcomer = () => ({ name: 'Noor', email: `${randomUUID()}@example.com`, password: PASSWORD });
const refused = (status: number, code: string) => ({ status, body: { error: { code } } });

test('the founder of a workspace is its admin, and is signed in', async () => {
  const { status, body } = await post('/workspaces', { ...newcomer(), workspaceName: 'Zon' });
  expect(status).toBe(201);
  expect(body.user).toMatchObject({ name: 'Noor', isAdmin: true });
  expect(JSON.stringify(body)).not.toMatch(/password/i);
  const store = await new Member(server.url, body).pullAll();
  expect(store.all('role')).toMatchObject([{ id: body.user.roleIds[0], isEveryone: true }]);
});

test.each([
  [{ workspaceName: ' ' }, 'workspaceName'],
  [{ name: '' }, 'name'],
  [{ email: 'noor' }, 'email'],
  [{ password: 'short' }, 'password'],
])('a workspace with %j is refused, naming the field', async (flaw, field) => {
  const answer = await post('/workspaces', { ...newcomer(), workspaceName: 'Zon', ...flaw });
  expect(answer).toMatchObject({ status: 400, body: { error: { field } } });
});

test('an address is one account, whatever its letter case or outer spaces', async () => {
  const { user } = (await createAdmin(server.url)).session;
  const email = ` ${user.email.toUpperCase()} `;
  const login = await post('/auth/login', { email, password: PASSWORD });
  expect(login).toMatchObject({ status: 200, body: { user: { id: user.id } } });
  const again = await post('/workspaces', { ...newcomer(), email, workspaceName: 'Maan' });
  expect(again).toMatchObject(refused(409, 'email_taken'));
});

test('a wrong password and an unknown address get the same answer, and five tries lock nobody out', async () => {
  const { email } = (await createAdmin(server.url)).session.user;
  const unknown = await post('/auth/login', newcomer());
  expect(unknown).toMatchObject(refused(401, 'wrong_credentials'));
  for (let attempt = 0; attempt < 5; attempt++) {
    const wrong = await post('/auth/login', { email, password: PASSWORD.toUpperCase() });
    expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
  }
  expect((await post('/auth/login', { email, password: PASSWORD })).status).toBe(200);
});

test('an invite code, typed loosely, gives its roles and Everyone, and never admin', async () => {
  const admin = await createAdmin(server.url);
  const { workspaceId, roleIds: everyone } = admin.session.user;
  const role = await admin.act('createRole', { name: 'Fitters' });
  const { code } = (await admin.call('POST', '/invites', { roleIds: [role.id] })).body;
  const typed = code.toLowerCase().replaceAll('-', ' ');
  const { status, body } = await post('/auth/join', { ...newcomer(), code: typed, isAdmin: true });
  expect(status).toBe(201);
  expect(body.user).toMatchObject({ workspaceId, isAdmin: false });
  expect(new Set(body.user.roleIds)).toEqual(new Set([...everyone, role.id]));
  expect(await new Member(server.url, body).call('POST', '/invites', {})).toMatchObject(refused(403, 'admin_only'));
});

test('an unknown or expired code is refused', async () => {
  const admin = await createAdmin(server.url);
  const invite = (await admin.call('POST', '/invites', {})).body;
  const expiresAt = new Date(Date.now() - 1000).toISOString();
  await server.services.database.db.updateTable('invites').set({ expiresAt }).where('id', '=', invite.id).execute();
  for (const code of ['AAAA-AAAA-AAAA', invite.code]) {
    expect(await post('/auth/join', { ...newcomer(), code })).toMatchObject(refused(400, 'invite_invalid'));
  }
});

test('a refresh token works until its successor is first used', async () => {
  const { refreshToken: first } = (await createAdmin(server.url)).session;
  const refresh = (refreshToken: string) => post('/auth/refresh', { refreshToken });
  expect((await refresh(first)).status).toBe(200);
  const second = await refresh(first);
  expect(second.body.refreshToken).not.toBe(first);
  const third = await refresh(second.body.refreshToken);
  expect(await refresh(first)).toMatchObject(refused(401, 'signed_out'));
  expect((await new Member(server.url, third.body).call('GET', '/sync')).status).toBe(200);
});

test('an access token does not refresh, and signing out ends both tokens', async () => {
  const admin = await createAdmin(server.url);
  const { accessToken, refreshToken } = admin.session;
  expect((await post('/auth/refresh', { refreshToken: accessToken })).status).toBe(401);
  await admin.call('POST', '/auth/logout');
  expect((await admin.call('GET', '/sync')).status).toBe(401);
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('accounts, tokens, cards and card numbers survive a restart on a data folder', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'cards-restart-'));
  let running = await startTestServer({ dataDir });
  onTestFinished(async () => {
    await running.close();
    await rm(dataDir, { recursive: true });
  });
  const { admin, stage, addCard } = await createFirm(running.url);
  const card = await addCard('Install panel');
  await running.close();
  running = await startTestServer({ dataDir });

  const { user, refreshToken } = admin.session;
  const returning = new Member(running.url, admin.session);
  expect(await returning.get(`/cards/${card.id}`)).toEqual(card);
  expect((await returning.act('createCard', { stageId: stage.id, title: 'Next' })).number).toBe(2);
  expect((await call(running.url, 'POST', '/auth/refresh', { refreshToken })).status).toBe(200);
  expect((await call(running.url, 'POST', '/auth/login', { email: user.email, password: PASSWORD })).status).toBe(200);
});
