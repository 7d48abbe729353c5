import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyBaseLogger, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '#package' with { type: 'json' };
import type { Services } from '../feature';
import { answerError } from './errors';
import { tooManyRequests } from './limits';
import { type Authenticate, createRoutes, type Http } from './routes';
import { serveWebApp } from './web-app';

const BODY_BYTES_MAX = 256 * 1024;
const SOCKET_MESSAGE_BYTES_MAX = 2048;
const REQUESTS_PER_MINUTE_MAX = 12_000;
const REQUEST_TIMEOUT_MS = 5 * 60_000;

// The default, 4, takes over twice as long on a page of rows, to make it 2% smaller.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } };

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      // The recorder loads its audio worklet from a blob, which only a script that is already running can make.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'", 'blob:'],
      workerSrc: ["'self'", 'blob:'],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      mediaSrc: ["'self'", 'blob:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      frameSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
  // With helmet's opener policy, this gives expo-sqlite its SharedArrayBuffer.
  crossOriginEmbedderPolicy: true,
  strictTransportSecurity: { includeSubDomains: false },
};

// The route's pattern, since an address can hold a token or a file's name.
const describeRequest = ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url });

export async function createHttp({ settings, log, db }: Services, authenticate: Authenticate): Promise<Http> {
  const app = fastify({
    loggerInstance: log.child({}, { serializers: { req: describeRequest } }) as FastifyBaseLogger,
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_BYTES_MAX,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  // Another site's form can post plain text without asking, but no JSON.
  app.removeContentTypeParser('text/plain');
  app.addHook('onSend', async (_request, reply) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  });

  await app.register(helmet, SECURITY_HEADERS);
  await app.register(cookie);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false, brotliOptions: BROTLI });
  await app.register(websocket, {
    options: { maxPayload: SOCKET_MESSAGE_BYTES_MAX },
    // A client's bad frame is no fault of the server's, and must not fill its log.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE_MAX,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Trades Project Invoicing', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });
  await serveWebApp(app, settings.webAppDir);

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  app.get('/health', { schema: { summary: 'Answer 200 while the server and its database work' } }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
  return createRoutes(app, authenticate);
}
