import { shapes } from '@cards/domain/commands/shapes';
import { HEADERS } from '@cards/domain/feed';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Envelope } from '../sync/runCommand';

export const envelopeHeaders = z.looseObject({
  [HEADERS.commandId]: z.string().min(1).max(255).optional(),
  [HEADERS.clientTime]: shapes.instant.optional(),
  [HEADERS.editTime]: shapes.instant.optional(),
  [HEADERS.editDate]: shapes.date.optional(),
});

const TRAVEL_TIME_MS = 5_000;
const clockErrors = new LRUCache<string, number>({ max: 50_000 });

/** Holds on to a device's clock error while new readings differ by travel time alone, which would reorder its edits. */
function clockErrorOf({ caller, receivedAt }: FastifyRequest, clientTime: string): number {
  const measured = receivedAt - Date.parse(clientTime);
  const known = clockErrors.get(caller.sessionId) ?? 0;
  if (Math.abs(measured - known) <= TRAVEL_TIME_MS) return known;
  clockErrors.set(caller.sessionId, measured);
  return measured;
}

/** For a route whose schema has `envelopeHeaders`. `updatedAt` is from the body, and comes before the header. */
export function envelopeOf(request: FastifyRequest, updatedAt?: string): Envelope {
  const headers = request.headers as z.output<typeof envelopeHeaders>;
  const madeAt = updatedAt ?? headers[HEADERS.editTime];
  const clientTime = headers[HEADERS.clientTime];
  const clockError = clientTime ? clockErrorOf(request, clientTime) : 0;
  return {
    commandId: headers[HEADERS.commandId],
    at: madeAt && new Date(Date.parse(madeAt) + clockError).toISOString(),
    today: headers[HEADERS.editDate],
  };
}
