import fastifyStatic from '@fastify/static';
import { refuse } from '@trades/kernel';
import type { FastifyInstance } from 'fastify';

// Expo puts the MD5 of a file's content into its name.
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });

  // Only a page gets the app. A missing script must fail, or a browser would keep HTML under its name.
  app.setNotFoundHandler(async ({ method, headers }, reply) => {
    const isPage = (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html');
    return isPage ? reply.sendFile('index.html') : refuse('request.unknownPath');
  });
}
