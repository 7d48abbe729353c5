import { model } from '@trades/domain/model';
import { createSyncServer, type ServerPart } from '@trades/sync/server';
import { FEATURES } from './features';
import { authenticate } from './features/accounts/sessions';
import { announce } from './features/sync/live';
import { lockDataFolder } from './platform/data-folder';
import type { Feature, Services } from './platform/feature';
import { fileRoutes } from './platform/files/links';
import { diskStore } from './platform/files/store';
import { createHttp } from './platform/http/create';
import { checkPort, listen } from './platform/http/listen';
import { createJobs } from './platform/jobs';
import { createLog } from './platform/log';
import { createMailer } from './platform/mail/mailer';
import { createPrinter } from './platform/pdf/printer';
import { openPostgres } from './platform/postgres/open';
import { createSecrets, findSecrets } from './platform/secrets';
import { publicUrlOf, type Settings } from './platform/settings';

interface Closable {
  close(): Promise<void>;
}

export interface Server extends Services, Closable {
  url: string;
}

/** `nowMs` dates commits, and so documents. Sessions and links always expire by the real clock. */
export async function startServer(
  given: Settings,
  log = createLog(given.logLevel),
  nowMs = () => Date.now(),
): Promise<Server> {
  const settings = { ...given };
  const opened: Closable[] = [];
  function keep<Resource extends Closable>(resource: Resource): Resource {
    opened.push(resource);
    return resource;
  }
  async function close(): Promise<void> {
    for (const resource of opened.splice(0).reverse()) await resource.close();
  }

  try {
    keep(await lockDataFolder(settings.dataDir));
    await checkPort(settings);
    const secrets = (await findSecrets(settings)) ?? (await createSecrets(settings));
    const postgres = keep(await openPostgres(settings, log));
    const jobs = keep(createJobs(postgres, log));
    const { db, signals } = postgres;

    // The features need `sync`, so their parts are filled in below.
    const parts: ServerPart[] = [];
    const onFault = (err: unknown) => log.error({ err }, 'Sync failed');
    const sync = createSyncServer({
      model,
      db,
      parts,
      nowMs,
      onFault,
      onChange: (companyId, live) => announce(postgres, companyId, live).catch(onFault),
      async onApplied(...applied) {
        for (const feature of features) await feature.onApplied?.(...applied);
      },
      async onRejected(...rejection) {
        for (const feature of features) await feature.onRejected?.(...rejection);
      },
    });
    const files = diskStore(settings.dataDir);
    const mail = createMailer(settings, db, secrets);
    const services: Services = {
      settings,
      log,
      secrets,
      db,
      sync,
      signals,
      files,
      mail,
      jobs,
      print: createPrinter(),
      async announceFile(...arrival) {
        for (const feature of features) await feature.onFileStored?.(...arrival);
      },
    };
    const features: ReturnType<Feature>[] = FEATURES.map((feature) => feature(services));
    parts.push(...features.flatMap((feature) => feature.parts ?? []));

    const http = await createHttp(services, (token) => authenticate(services, token));
    const fileOwners = features.flatMap((feature) => feature.fileOwners ?? []);
    fileRoutes(http, services, fileOwners);
    for (const feature of features) feature.routes?.(http);
    await jobs.start(features.flatMap((feature) => feature.jobs ?? []));

    // Port 0 becomes a real one only now, and links must name that.
    settings.port = keep(await listen(http.app, settings)).port;
    return { ...services, url: publicUrlOf(settings), close };
  } catch (error) {
    await close();
    throw error;
  }
}
