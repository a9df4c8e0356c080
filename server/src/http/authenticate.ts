import { HEADERS } from '@cards/domain/feed';
import { Refusal } from '@cards/domain/refusal';
import type { Sessions } from '../accounts/sessions';
import type { Api } from './api';

/** Closes every route of the API that does not declare itself open, before its body is read. */
export function requireSignIn(api: Api, sessions: Sessions): void {
  api.decorateRequest('caller');
  api.decorateRequest('receivedAt', 0);
  api.addHook('onRequest', async (request, reply) => {
    request.receivedAt = Date.now();
    reply.header('cache-control', 'no-store').header(HEADERS.server, '1');
    const { open, adminOnly } = request.routeOptions.config;
    if (open) return;
    request.caller = await sessions.authenticate(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    if (adminOnly && !request.caller.user.isAdmin) throw new Refusal('admin_only');
  });
}
