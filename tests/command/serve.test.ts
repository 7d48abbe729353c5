import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { resetPassword, setUp } from '@trades/domain/accounts/api';
import { customer } from '@trades/domain/customers/customer';
import { expect, onTestFinished, test } from 'vitest';
import { trades } from '../support/command';
import { httpClient } from '../support/http-client';
import { createTestStorage, openDatabase } from '../support/postgres';
import { eventually } from '../support/server';
import { LAWFUL_COMPANY, PASSWORD, signedIn, tokenIn } from '../support/server-builders';

async function storage() {
  const { env, remove } = await createTestStorage();
  onTestFinished(remove);
  return { ...env, PORT: '0', LOG_LEVEL: 'error' };
}

async function serve(env) {
  const { child, output, ended, stop } = trades(['serve'], env);
  await Promise.race([once(child.stdout, 'data'), ended]);
  expect(output.stderr).toBe('');
  const address = `http://127.0.0.1:${output.stdout.match(/running at http:\/\/localhost:(\d+)/)[1]}`;
  return { ...httpClient(address), address, printed: output.stdout, stop };
}

async function expectOneLine(words, env, text) {
  const { code, stdout, stderr } = await trades(words.split(' '), env).ended;
  expect({ code, stdout, lines: stderr.split('\n') }).toEqual({
    code: 1,
    stdout: '',
    lines: [expect.stringContaining(text), ''],
  });
}

async function portThatHangsUp() {
  const other = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => other.close());
  return String(other.address().port);
}

test('a wrong setting gets one line', async () => {
  await expectOneLine('serve', { ...(await storage()), PORT: 'eighty' }, 'PORT must be a number');
});

test('a busy port gets one line', async () => {
  const PORT = await portThatHangsUp();
  await expectOneLine('serve', { ...(await storage()), PORT }, `Port ${PORT} is already in use`);
});

test('a database that cannot be reached gets one line', async () => {
  const DATABASE_URL = `postgres://trades:secret@127.0.0.1:${await portThatHangsUp()}/trades`;
  await expectOneLine('serve', { ...(await storage()), DATABASE_URL }, 'Cannot reach the database of DATABASE_URL');
});

test('a data folder that cannot be written gets one line', async () => {
  const env = await storage();
  writeFileSync(join(env.DATA_DIR, 'file'), '');
  await expectOneLine('serve', { ...env, DATA_DIR: join(env.DATA_DIR, 'file', 'data') }, 'DATA_DIR must be a folder');
});

test('data from a newer release gets one line', async () => {
  const env = await storage();
  const { pool, close } = await openDatabase(env);
  await pool.query(`insert into migrations (name) values ('9999_future.sql')`).finally(close);
  await expectOneLine('serve', env, 'from a newer release');
});

test('a damaged database gets one line with PostgreSQL’s reason', async () => {
  const env = await storage();
  writeFileSync(join(env.DATA_DIR, 'postgres/global/pg_control'), 'damaged');
  await expectOneLine('serve', env, 'global/pg_control');
});

test('a reset link needs an address, and a folder in which a server has run', async () => {
  const env = await storage();
  await expectOneLine('user reset-link petra', env, 'not an e-mail address');
  await expectOneLine('user reset-link petra@brandt.example', env, 'No server has run in');
});

test('a server has its folder to itself, keeps what it confirmed through a kill, and lets its admin back in', async () => {
  const env = await storage();
  const first = await serve(env);
  const founder = { name: 'Petra', email: 'petra@brandt.example', password: PASSWORD, company: LAWFUL_COMPANY };
  const session = await first.call(setUp, { ...founder, token: tokenIn(first.printed) });
  expect(statSync(join(env.DATA_DIR, 'secret')).mode & 0o777).toBe(0o600);
  await expectOneLine('serve', env, 'Another Trades process is using');

  const confirmed = [];
  const writing = (async () => {
    for (;;) confirmed.push(await signedIn(first, session).create(customer, { name: 'Kunde', country: 'DE' }));
  })().catch(() => {});
  await eventually(() => expect(confirmed.length).toBeGreaterThan(20));
  await first.stop('SIGKILL');
  await writing;

  const second = await serve(env);
  expect(second.printed).not.toContain('/setup');
  const kept = await signedIn(second, session).rows(customer);
  expect(kept.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmed));

  const { stdout } = await trades(['user', 'reset-link', 'Petra@Brandt.example'], env).ended;
  const reset = await second.call(resetPassword, { token: tokenIn(stdout), password: 'a new password' });
  expect(reset.account).toEqual(session.account);
  expect(await second.stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
});
