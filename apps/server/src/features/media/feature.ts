import type { Feature } from '../../platform/feature';
import { confirmRoute } from './confirm';
import { linkRoute } from './links';
import { unfinishedUploads } from './unfinished';
import { uploadRoutes } from './upload';

const EXPIRY_INTERVAL_MS = 60 * 60_000;

export const mediaFeature: Feature = (services) => ({
  routes(http) {
    const unfinished = unfinishedUploads(services.settings.dataDir);
    uploadRoutes(http, services, unfinished);
    confirmRoute(http, services, unfinished);
    linkRoute(http, services);

    // No job, since each server has unfinished uploads of its own.
    const expire = () => unfinished.expire().catch((err) => services.log.error({ err }, 'Expiring uploads failed'));
    const timer = setInterval(expire, EXPIRY_INTERVAL_MS).unref();
    http.app.addHook('onClose', async () => clearInterval(timer));
  },
});
