import { CLOSE_SIGNED_OUT } from '@cards/domain/feed';
import { z } from 'zod';
import type { WebSocket } from 'ws';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { readCursor } from './cursor';
import { readFeed } from './feed';
import { presenceKeeper } from './presence';

const GREETING_MS = 10_000;
const PING_MS = 30_000;
const greeting = z.object({ accessToken: z.string() });

/** Pings keep proxies from closing a quiet socket, and show when a phone has gone. */
function keepAlive(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, PING_MS);
  socket.on('pong', () => (answered = true));
  socket.once('close', () => clearInterval(timer));
}

export function syncRoutes(api: Api, { database, writer, sessions, realtime, generation }: Services): void {
  const notePresence = presenceKeeper(writer);

  api.get(
    '/sync',
    { schema: { summary: 'The changes after a cursor.', querystring: z.object({ cursor: z.string().optional() }) } },
    async ({ caller, query, log }, reply) => {
      const cursor = query.cursor ? readCursor(query.cursor) : undefined;
      // A full disk must not stop phones from reading.
      await notePresence(caller.user).catch((error: unknown) => log.warn(error, 'Could not note a sync'));
      const page = await database.read((db) => readFeed(db, caller.user, generation, cursor));
      return reply.type('application/json').send(page);
    },
  );

  api.get('/realtime', { websocket: true, config: { open: true }, schema: { hide: true } }, (socket) => {
    const silence = setTimeout(() => socket.close(CLOSE_SIGNED_OUT), GREETING_MS);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', async (data) => {
      clearTimeout(silence);
      try {
        const caller = await sessions.authenticate(greeting.parse(JSON.parse(String(data))).accessToken);
        if (socket.readyState !== socket.OPEN) return;
        realtime.join(socket, caller);
        keepAlive(socket);
      } catch {
        socket.close(CLOSE_SIGNED_OUT);
      }
    });
  });
}
