import type { AddressInfo } from 'node:net';
import { constants } from 'node:zlib';
import { HEADERS } from '@cards/domain/feed';
import { LIMITS } from '@cards/domain/limits';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import { accountRoutes } from './accounts/routes';
import type { Api } from './http/api';
import { requireSignIn } from './http/authenticate';
import { commandRoutes } from './http/commandRoutes';
import { answerError, answerUnknownRoute } from './http/errors';
import { webApp } from './http/webApp';
import { readRoutes } from './reads/define';
import { reads } from './reads/table';
import { openServices, type Services } from './services';
import type { Settings } from './settings';
import { syncRoutes } from './sync/routes';

export interface RunningServer {
  app: FastifyInstance;
  services: Services;
  port: number;
  close(): Promise<void>;
}

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // Skia is WebAssembly in a browser.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Many clients name JSON as the type of every request, also of one without a body. */
function acceptEmptyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parse(request, body, done) : done(null, undefined),
  );
}

async function apiRoutes(api: Api, services: Services): Promise<void> {
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  acceptEmptyJson(api);
  requireSignIn(api, services.sessions);
  const open = { config: { open: true } };
  api.get('/', { ...open, schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  api.get('/health', { ...open, schema: { summary: 'Whether the server is up.', security: [] } }, () => ({ ok: true }));
  api.get('/openapi.json', { ...open, schema: { hide: true } }, () => api.swagger());
  accountRoutes(api, services);
  syncRoutes(api, services);
  commandRoutes(api, services);
  readRoutes(api, services, reads);
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const services = await openServices(settings);
  const app = Fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownRoute);
  app.addHook('onClose', services.close);

  await app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  // Tokens travel in a header, never in a cookie, so another origin gains nothing from being let in.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [HEADERS.server],
  });
  await app.register(websocket, { options: { maxPayload: 4096 } });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Work Planning Cards', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
  });
  await app.register((api) => apiRoutes(api, services));
  if (settings.webDir) await app.register(webApp, { prefix: '/app', root: settings.webDir });

  try {
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await app.close();
    throw error;
  }
  return { app, services, port: (app.server.address() as AddressInfo).port, close: () => app.close() };
}
