import { createWorld, goodSignal } from '../support/world';
import { CREW_ACTIONS, OFFICE_ACTIONS, OPENING } from './actions';
import { CHECKS } from './checks';
import { badNetwork } from './network';
import { seeded } from './random';

const STEPS = 200;
const HOUR_MS = 60 * 60 * 1000;

/** Two office devices and four phones work through a bad network, which then heals. Throws if a check fails. */
export async function simulate(db, seed, afterStep = async () => {}) {
  const random = seeded(seed);
  const world = await createWorld(db, { newId: random.id, pageRowsMax: 4 + random.below(30) });
  const skewMs = () => (random.below(97) - 48) * HOUR_MS;
  const phones = [];
  for (const role of ['admin', 'admin', 'worker', 'worker', 'worker']) phones.push(await world.join(role, skewMs()));
  phones.push(await world.addPhone(phones.at(-1).userId, skewMs()));
  phones[0].ownField = 'description';
  phones[1].ownField = 'siteAddress';

  const crew = phones.slice(2, 5).map(({ userId }) => userId);
  const saved = { shifts: new Map(), operations: new Map() };
  const late = [];
  const deliverLate = () => late.splice(random.below(late.length || 1), 1)[0]?.();

  async function act(phone, action) {
    await action({ phone, random, saved, crew, isOffice: Boolean(phone.ownField) });
    for (const { id, operation } of phone.getState().outbox) saved.operations.set(id, operation);
  }

  async function syncAll() {
    for (const phone of phones) await phone.sync();
  }

  for (const action of OPENING) await act(phones[0], action);
  await syncAll();
  for (const phone of phones) phone.network = badNetwork(random, late);

  for (let step = 0; step < STEPS; step++) {
    world.pass(1 + random.below(20));
    const phone = random.pick([...phones, phones[0], phones[1]]);
    const roll = random.below(100);
    if (roll < 60) await act(phone, random.pick(phone.ownField ? OFFICE_ACTIONS : CREW_ACTIONS));
    else if (roll < 90) await phone.sync();
    else if (roll < 97) await deliverLate();
    else await phone.restart();
    await afterStep(world);
  }

  for (const phone of phones) phone.network = goodSignal;
  await syncAll();
  while (late.length > 0) await deliverLate();
  await syncAll();

  try {
    for (const check of CHECKS) await check({ world, phones, saved });
  } catch (cause) {
    throw new Error(`Seed ${seed} fails: ${cause.message}`, { cause });
  } finally {
    for (const { sqlite } of phones) await sqlite.closeAsync();
  }
  return { operations: saved.operations.size, shifts: saved.shifts.size };
}
