import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { company } from '@trades/domain/company/company';
import { changeMember } from '@trades/domain/team/change-member';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { eventually, skipMinutes, startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm } from '../../../../../tests/support/server-builders';

const server = await startTestServer();
afterAll(server.close);

async function connect(hello, options) {
  const socket = new WebSocket(`${server.address}/sync/live`, options);
  onTestFinished(() => socket.terminate());
  const heard = [];
  socket.on('message', (message) => heard.push(JSON.parse(message)));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  if (hello) socket.send(hello);
  return { socket, heard, closed };
}

async function listenAs({ accessToken }, options) {
  const live = await connect(JSON.stringify({ token: accessToken }), options);
  await once(live.socket, 'message');
  return live;
}

const change = (admin) =>
  server.sync.write(admin.companyId, ({ tx }) => tx.update(company, admin.companyId, { phone: '1' }));

function fakeTimers(...toFake) {
  vi.useFakeTimers({ toFake, shouldClearNativeTimers: true });
  onTestFinished(() => vi.useRealTimers());
}

test('refusals of a whole request have the status that devices act on', async () => {
  const admin = await setUpFirm(server);
  await expect(server.push([])).rejects.toMatchObject({ status: 401 });
  await expect(admin.pull({ protocol: 99 })).rejects.toMatchObject({ status: 426 });
  await expect(admin.push([], { head: `1.${randomUUID()}` })).rejects.toMatchObject({
    status: 409,
    reason: 'sync.historyLost',
  });
});

test('a malformed operation is rejected alone', async () => {
  const admin = await setUpFirm(server);
  const patch = {
    kind: 'patch',
    entity: 'companies',
    rowId: admin.companyId,
    values: { phone: '0\u00001' },
    seenSeq: 1,
  };
  expect((await admin.push([{ kind: 'dance' }, patch])).results).toMatchObject([
    { status: 'rejected' },
    { status: 'applied' },
  ]);
});

test('the bytes that a worker pulls hold no rate, and a large answer is compressed', async () => {
  const admin = await setUpFirm(server, { hourlyRate: '7391.57' });
  const pull = { method: 'GET', path: '/sync/pull' };
  const [office, site] = [await admin.send(pull), await (await addWorker(server, admin)).send(pull)];
  expect(office.text).toContain('7391.57');
  expect(office.headers.get('content-encoding')).toMatch(/gzip|br/);
  expect(site.text).toContain('Malerbetrieb Brandt');
  expect(site.text).not.toContain('7391.57');
});

test('a socket calls for a pull at once and after each change, in its own company only', async () => {
  const admin = await setUpFirm(server);
  const [own, other] = [await listenAs(admin), await listenAs(await setUpFirm(server))];
  for (const count of [2, 3]) {
    await change(admin);
    await eventually(() => expect(own.heard).toHaveLength(count));
  }
  expect(other.heard).toEqual([{ type: 'pull' }]);
});

test.each([
  ['a wrong token', '{"token":"guessed"}', 4401],
  ['no JSON', 'hello', 4401],
  ['too much', 'x'.repeat(5000), 1009],
])('a socket that sends %s is closed', async (_name, hello, code) => {
  const { closed, heard } = await connect(hello);
  expect([await closed, heard]).toEqual([code, []]);
});

test('a socket that says nothing is closed', async () => {
  fakeTimers('setTimeout', 'clearTimeout');
  const { closed } = await connect();
  vi.advanceTimersByTime(10_000).useRealTimers();
  expect(await closed).toBe(4401);
});

test('a socket is closed once its token has expired or its user is deactivated', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const [office, site] = [await listenAs(admin), await listenAs(worker)];
  await admin.run(changeMember, { id: worker.userId, active: false });
  expect(await site.closed).toBe(4403);
  skipMinutes(16);
  await change(admin);
  expect(await office.closed).toBe(4401);
});

test('a socket that answers no heartbeat is dropped', async () => {
  const admin = await setUpFirm(server);
  fakeTimers('setInterval', 'clearInterval');
  const { socket, closed } = await listenAs(admin, { autoPong: false });
  vi.advanceTimersByTime(25_000);
  await once(socket, 'ping');
  vi.advanceTimersByTime(25_000);
  expect(await closed).toBe(1006);
});
