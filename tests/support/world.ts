import { company } from '@trades/domain/company/company';
import { model } from '@trades/domain/model';
import { user } from '@trades/domain/team/user';
import { Refusal } from '@trades/kernel';
import { openDevice } from '@trades/sync/device';
import { pullRequest, pushRequest, REQUEST_REFUSALS } from '@trades/sync/protocol';
import { createSyncServer } from '@trades/sync/server';
import { v7 } from 'uuid';
import { openStore } from '../../apps/app/src/platform/database/store';
import { openSqlite } from './sqlite';

export const HOURLY_RATE = '61.37';

/**
 * One company on the real sync server, and real devices on SQLite. Only the clock and the network
 * are fake: a phone's `network(deliver, request)` decides what becomes of each request.
 */
export async function createWorld(db, { newId = v7, ...options } = {}) {
  const companyId = newId();
  const clock = { nowMs: Date.parse('2027-01-04T06:00:00Z') };
  const faults = [];
  const server = createSyncServer({ model, db, nowMs: () => clock.nowMs, onFault: (e) => faults.push(e), ...options });

  await server.write(companyId, ({ tx }) =>
    tx.insert(company, {
      id: companyId,
      name: 'Lindner Elektro',
      trades: ['electrician'],
      country: 'DE',
      timeZone: 'Europe/Berlin',
      language: 'de',
      currency: 'EUR',
      hourlyRate: HOURLY_RATE,
    }),
  );

  async function serve(phone, verb, request) {
    const { role, active, wasAdmin } = await server.read(companyId).get(user, phone.userId);
    const caller = { companyId, userId: phone.userId, role, active, wasAdmin };
    try {
      const parsed = (verb === 'push' ? pushRequest : pullRequest).parse(JSON.parse(JSON.stringify(request)));
      const text = JSON.stringify(await server[verb](caller, parsed));
      phone.received.push({ role, text });
      return { status: 200, body: JSON.parse(text) };
    } catch (error) {
      if (error instanceof Refusal) return { status: REQUEST_REFUSALS[error.reason], body: { reason: error.reason } };
      faults.push(error);
      return { status: 500, body: {} };
    }
  }

  async function addPhone(userId, skewMs = 0) {
    const { role } = await server.read(companyId).get(user, userId);
    const sqlite = openSqlite();
    const send = (verb) => async (request) => phone.network(() => serve(phone, verb, request), { verb, ...request });
    const phone = {
      userId,
      sqlite,
      received: [],
      network: (deliver) => deliver(),
      rows: (entity, where) => phone.store.select(entity, { where, orderBy: { id: 'asc' } }),
      row: async (entity, id) => (await phone.rows(entity, { id }))[0],
      refusals: () => phone.getState().outbox.map((item) => item.refusal?.reason),
      async restart(known = model) {
        phone.store = await openStore(sqlite, known.entities);
        const transport = { push: send('push'), pull: send('pull') };
        const setup = { model: known, store: phone.store, transport, actor: { companyId, userId, role }, newId };
        Object.assign(phone, await openDevice({ ...setup, nowMs: () => clock.nowMs + skewMs }));
      },
    };
    await phone.restart();
    await phone.sync();
    return phone;
  }

  return {
    companyId,
    server,
    faults,
    addPhone,
    async join(role, skewMs) {
      const id = newId();
      await server.write(companyId, ({ tx }) => tx.insert(user, { id, name: role, role }));
      return addPhone(id, skewMs);
    },
    pass(minutes) {
      clock.nowMs += minutes * 60_000;
    },
    rows: (entity, where = {}) => server.read(companyId).list(entity, where),
    row: (entity, id) => server.read(companyId).find(entity, id),
  };
}

export const noSignal = () => Promise.reject(new Error('No signal'));
export const answerLost = (deliver) => deliver().then(noSignal);
export const goodSignal = (deliver) => deliver();
