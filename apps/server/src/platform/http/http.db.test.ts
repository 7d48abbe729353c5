import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import * as accountsApi from '@trades/domain/accounts/api';
import * as companyApi from '@trades/domain/company/api';
import * as filesApi from '@trades/domain/files/api';
import * as teamApi from '@trades/domain/team/api';
import { changeMember } from '@trades/domain/team/change-member';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../tests/support/server';
import { addWorker, PASSWORD, setUpFirm } from '../../../../../tests/support/server-builders';

const SCRIPT = `/js/entry-${'0a'.repeat(16)}.js`;
const webApp = mkdtempSync(join(tmpdir(), '.trades-web-'));
mkdirSync(join(webApp, 'js'));
const FILES = {
  'index.html': '<p>app</p>',
  'sw.js': '// sw',
  [SCRIPT]: '// plain',
  [`${SCRIPT}.br`]: brotliCompressSync('// packed'),
};
for (const [name, content] of Object.entries(FILES)) writeFileSync(join(webApp, name), content);

const server = await startTestServer({ WEB_APP_DIR: webApp });
afterAll(() => server.close().then(() => rmSync(webApp, { recursive: true })));
const admin = await setUpFirm(server);
const worker = await addWorker(server, admin);
const dismissed = await addWorker(server, admin, { role: 'admin' });
await admin.run(changeMember, { id: dismissed.userId, active: false });

const get = (path, headers) => fetch(server.address + path, { headers });
const endpoints = Object.values({ ...accountsApi, ...companyApi, ...filesApi, ...teamApi }).filter(({ path }) => path);

test.each(endpoints.filter(({ access }) => access !== 'public'))(
  '$method $path lets in only an active $access',
  async (endpoint) => {
    await expect(server.call(endpoint)).rejects.toMatchObject({ status: 401, reason: 'account.signedOut' });
    await expect(dismissed.call(endpoint)).rejects.toMatchObject({ status: 403, reason: 'account.deactivated' });
    const isForOffice = /^\/(team|company)\//.test(endpoint.path);
    await expect(worker.call(endpoint)).rejects.toMatchObject({
      reason: isForOffice ? 'access.denied' : 'input.invalid',
    });
  },
);

test('the health check answers, and OpenAPI describes every endpoint', async () => {
  expect((await get('/health')).status).toBe(200);
  const { paths } = await (await get('/openapi.json')).json();
  for (const { path, method, summary } of endpoints) expect(paths[path][method.toLowerCase()].summary).toBe(summary);
  expect(JSON.stringify(paths['/sync/push'].post.requestBody)).toContain('seenSeq');
});

test('each of the app’s addresses loads the app, which is never cached', async () => {
  for (const path of ['/', '/setup', '/team', '/company', '/sync', '/projects?status=done', '/documents/1']) {
    const response = await get(path, { accept: 'text/html' });
    expect([response.status, await response.text(), response.headers.get('cache-control')]).toEqual([
      200,
      '<p>app</p>',
      'no-cache',
    ]);
  }
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test('a hashed file is cached for good and sent precompressed, and a missing one is no page', async () => {
  const packed = await get(SCRIPT, { 'accept-encoding': 'br' });
  expect(await packed.text()).toBe('// packed');
  expect(packed.headers.get('cache-control')).toContain('immutable');
  expect(await (await get(SCRIPT, { 'accept-encoding': 'identity' })).text()).toBe('// plain');
  const missing = await get('/js/gone.js');
  expect([missing.status, (await missing.json()).reason]).toEqual([404, 'request.unknownPath']);
});

test('pages are isolated for SQLite’s WebAssembly, and plain HTTP is not upgraded', async () => {
  const headers = Object.fromEntries((await get('/team', { accept: 'text/html' })).headers);
  expect(headers).toMatchObject({
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-embedder-policy': 'require-corp',
  });
  expect(headers['content-security-policy']).toContain(`script-src 'self' 'wasm-unsafe-eval' blob:;`);
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

test.each([
  ['broken JSON', '{"email":', 'application/json', 400, 'request.malformed'],
  ['another site’s form', '{}', 'text/plain', 400, 'request.malformed'],
  ['a huge body', JSON.stringify({ email: 'x'.repeat(300_000) }), 'application/json', 413, 'request.tooLarge'],
])('%s gets a refusal', async (_name, body, type, status, reason) => {
  const response = await fetch(`${server.address}/auth/logout`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect([response.status, (await response.json()).reason]).toEqual([status, reason]);
});

test('the log names routes, but no token, query, password or person', async () => {
  await server.call(accountsApi.logIn, { email: admin.email, password: PASSWORD });
  await admin.pull({ since: 'cursor-marker' });
  await get('/files/Yilmaz.pdf?token=link-marker');
  await get('/customers?search=Yilmaz');
  const log = server.logged.join('');
  expect(log).toContain('"route":"/files/:name"');
  for (const secret of [admin.email, admin.accessToken, PASSWORD, 'marker', 'Yilmaz'])
    expect(log).not.toContain(secret);
});
