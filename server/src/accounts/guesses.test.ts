import { expect, test } from 'vitest';
import { call, createFirm, PASSWORD } from '../testing/client';
import { serverForFile } from '../testing/server';

const server = serverForFile();

test('guesses at one account are slowed, and a colleague still signs in', async () => {
  const { admin, worker } = await createFirm(server.url);
  const signIn = async ({ session }, password) =>
    (await call(server.url, 'POST', '/auth/login', { email: session.user.email, password })).status;
  const statuses = await Promise.all(Array.from({ length: 12 }, () => signIn(admin, 'a wrong guess')));
  expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  expect(await signIn(worker, PASSWORD)).toBe(200);
});
