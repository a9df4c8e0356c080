import { LIMITS } from '@cards/domain/limits';
import { Refusal, statusOf } from '@cards/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const [problem] = error.validation ?? [];
  if (problem) {
    const field = problem.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new Refusal('invalid', { field }, `${field}: ${problem.message}`);
  }
  if (DISK_FULL_CODES.includes(error.code)) return new Refusal('storage_full');
  if (error.statusCode === 413) return new Refusal('too_large', { field: 'body', limit: LIMITS.jsonBytes });
  if (error.statusCode === 429) return new Refusal('rate_limited');
  return error.statusCode && error.statusCode < 500 ? new Refusal('invalid', {}, error.message) : undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  const status = refusal ? statusOf(refusal.body.code) : 500;
  if (status >= 500) request.log.error(error, 'Request failed');
  void reply
    .code(status)
    .send({ error: refusal?.body ?? { code: 'internal', message: 'The server failed. Try again.' } });
}

export function answerUnknownRoute(_request: FastifyRequest, reply: FastifyReply): void {
  // Not `not_found`: a phone that is newer than its server must keep the edit, and try again after the upgrade.
  void reply.code(404).send({ error: { code: 'unknown_route', message: 'There is no such route.' } });
}
