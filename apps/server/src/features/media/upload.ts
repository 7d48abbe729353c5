import { recordFile, UPLOAD_PATH } from '@trades/domain/media/api';
import { declarationOf } from '@trades/domain/media/declaration';
import { checkSize } from '@trades/domain/media/kinds';
import { refuse } from '@trades/kernel';
import { ERRORS, Metadata, Server } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Services } from '../../platform/feature';
import { BEARER, type Http } from '../../platform/http/routes';
import { isWanted } from './confirm';
import { prefixOf, type Unfinished, uploadName } from './unfinished';

const creationHeaders = z.looseObject({
  'upload-length': z.string().regex(/^\d{1,15}$/),
  'upload-metadata': z.string().describe('`entity`, `rowId`, `field` and `hash`'),
});

function fileIn(metadata: string) {
  try {
    return recordFile.parse(Metadata.parse(metadata));
  } catch {
    return refuse('input.invalid', { fields: ['upload-metadata'] });
  }
}

/** These routes only collect bytes. A file counts once `confirmFile` has checked it. */
export function uploadRoutes({ app, admit, callerOf }: Http, { sync, log }: Services, unfinished: Unfinished): void {
  const names = new WeakMap<object, string>();
  const tus = new Server({
    path: UPLOAD_PATH,
    datastore: unfinished.store,
    relativeLocation: true,
    allowedOrigins: [],
    namingFunction: (request) => names.get(request.runtime?.node?.req as object) as string,
    onResponseError(_request, err) {
      if (!(err instanceof Error)) return undefined;
      log.error({ err }, 'An upload failed');
      return ERRORS.UNKNOWN_ERROR;
    },
  });

  function handOver(request: FastifyRequest, reply: FastifyReply) {
    reply.hijack();
    return tus.handle(request.raw, reply.raw);
  }

  app.register(async (scope) => {
    const routes = scope.withTypeProvider<ZodTypeProvider>();
    routes.addContentTypeParser('application/offset+octet-stream', (_request, _payload, done) => done(null));
    routes.addHook('onRequest', admit('formerMember'));

    routes.route({
      method: 'POST',
      url: UPLOAD_PATH,
      schema: { summary: 'Begin the upload of a record’s file (tus 1.0)', security: BEARER, headers: creationHeaders },
      async handler(request, reply) {
        const caller = callerOf(request);
        const file = fileIn(request.headers['upload-metadata']);
        checkSize(declarationOf(file).kind, Number(request.headers['upload-length']));
        if (!(await isWanted(sync.read(caller.companyId), file))) refuse('record.missing', { entity: file.entity });
        await unfinished.makeRoom(caller);
        names.set(request.raw, uploadName(caller, file));
        return handOver(request, reply);
      },
    });

    routes.route({
      method: ['HEAD', 'PATCH'],
      url: `${UPLOAD_PATH}/:name`,
      schema: {
        summary: 'Resume an upload (tus 1.0)',
        security: BEARER,
        params: z.object({ name: z.string().regex(/^[0-9a-f-]+$/) }),
      },
      async handler(request, reply) {
        // tus takes the name from the end of the whole address, so that must be the one that is checked.
        const { name } = request.params;
        if (request.url !== `${UPLOAD_PATH}/${name}` || !name.startsWith(prefixOf(callerOf(request))))
          refuse('access.denied');
        return handOver(request, reply);
      },
    });
  });
}
