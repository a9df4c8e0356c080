import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Caller } from '../accounts/sessions';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Needs no token. Every other route of the API does. */
    open?: boolean;
    adminOnly?: boolean;
  }

  interface FastifyRequest {
    /** Not set on open routes. */
    caller: Caller;
    /** When the request began, which for an upload is long before it ends. */
    receivedAt: number;
  }
}
