import { cleanEmail } from '@cards/domain/account';
import { shapes } from '@cards/domain/commands/shapes';
import { LOCALES } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { getRecord } from '../storage/records';
import { Guesses } from './guesses';
import { createInvite } from './invites';
import { passwordMatches } from './passwords';
import { createWorkspace, joinWorkspace } from './signUp';

const credentials = { email: z.string(), password: z.string() };
const newcomer = { ...credentials, name: z.string(), locale: z.enum(LOCALES).optional() };

const openRoute = <Shape extends z.ZodRawShape>(summary: string, body: Shape) => ({
  config: { open: true },
  schema: { summary, security: [], body: z.object(body) },
});

export function accountRoutes(api: Api, services: Services): void {
  const { database, sessions, realtime } = services;
  const { db } = database;
  const guesses = new Guesses();

  api.post(
    '/workspaces',
    openRoute('Create a workspace. Its first user is its admin.', { ...newcomer, workspaceName: z.string() }),
    async ({ body }, reply) =>
      reply.code(201).send(await sessions.start(await createWorkspace(services, body.workspaceName, body))),
  );

  api.post(
    '/auth/join',
    openRoute('Join a workspace with an invite code.', { ...newcomer, code: z.string() }),
    async ({ body }, reply) =>
      reply.code(201).send(await sessions.start(await joinWorkspace(services, body.code, body))),
  );

  api.post('/auth/login', openRoute('Sign in with a password.', credentials), async ({ body }) => {
    const email = cleanEmail(body.email);
    guesses.count(email);
    const account = await db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
    const matches = await passwordMatches(account?.passwordHash, body.password);
    const user = account && matches && (await getRecord(db, account.workspaceId, 'user', account.userId));
    if (!user || user.deactivatedAt) throw new Refusal('wrong_credentials');
    guesses.forget(email);
    return sessions.start(user);
  });

  api.post('/auth/refresh', openRoute('Get new tokens.', { refreshToken: z.string() }), ({ body }) =>
    sessions.refresh(body.refreshToken),
  );

  api.post('/auth/logout', { schema: { summary: 'Sign this device out.' } }, async ({ caller }) => {
    await sessions.end(caller.sessionId);
    realtime.sessionsEnded(caller.user.workspaceId);
    return {};
  });

  api.post(
    '/invites',
    {
      config: { adminOnly: true },
      schema: { summary: 'Make an invite code.', body: z.object({ roleIds: shapes.ids.optional() }).nullish() },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createInvite(db, caller.user, body?.roleIds ?? [])),
  );
}
