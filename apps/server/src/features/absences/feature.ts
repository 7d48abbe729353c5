import { listRegions } from '@trades/domain/absences/api';
import { DAY_MS } from '@trades/domain/calendar/dates';
import { company } from '@trades/domain/company/company';
import { query, type ServerPart } from '@trades/sync/server';
import { sql } from 'drizzle-orm';
import type { Feature, Services } from '../../platform/feature';
import { fillHolidays, holidayChanges, regionsOf } from './holidays';

const REFILL_INTERVAL_MS = DAY_MS;

const followRegion: ServerPart = {
  concerns: (operation) =>
    operation.kind === 'patch' &&
    operation.entity === company.name &&
    ['country', 'region', 'language'].some((name) => name in operation.values),
  run: (context) => fillHolidays(context, context.actor.companyId),
};

export async function refillHolidays({ db, sync }: Services, now: string): Promise<void> {
  for (const { id } of await query<{ id: string }>(db, sql`select id from companies`)) {
    const changes = Object.values(await holidayChanges(sync.read(id), id, now)).flat();
    if (changes.length > 0) await sync.write(id, ({ tx }) => fillHolidays({ tx, now }, id));
  }
}

export const absencesFeature: Feature = (services) => ({
  parts: [followRegion],
  routes({ app, serve }) {
    serve(listRegions, async ({ body }) => ({ regions: regionsOf(body) }));

    const refill = () =>
      refillHolidays(services, new Date().toISOString()).catch((err) =>
        services.log.error({ err }, 'Filling in public holidays failed'),
      );
    const timer = setInterval(refill, REFILL_INTERVAL_MS).unref();
    app.addHook('onReady', refill);
    app.addHook('onClose', async () => clearInterval(timer));
  },
});
