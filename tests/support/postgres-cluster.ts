import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

/** The folder that holds PostgreSQL's `initdb` and `postgres`, if they are installed. */
export function findPostgresBinaries() {
  // Debian and Homebrew keep them off the PATH, in a folder per version.
  const versioned = ['/usr/lib/postgresql', '/opt/homebrew/opt', '/usr/local/opt']
    .filter((root) => existsSync(root))
    .flatMap((root) => readdirSync(root).map((name) => join(root, name, 'bin')))
    .reverse();
  return [...versioned, ...(process.env.PATH ?? '').split(delimiter)].find((folder) =>
    ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))),
  );
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback. Only a `durable` one waits for the disk. */
export async function startCluster({ durable = false } = {}) {
  const binaries = findPostgresBinaries();
  if (!binaries) throw new Error('Install PostgreSQL: `apt-get install postgresql` or `brew install postgresql@17`.');
  const folder = mkdtempSync(join(tmpdir(), 'trades-postgres-'));
  const options = { cwd: folder };
  if (process.getuid?.() === 0) {
    // PostgreSQL refuses to run as root.
    const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
    Object.assign(options, { uid, gid });
    chownSync(folder, uid, gid);
  }

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  const access = ['-U', 'postgres', '-A', 'password', '--pwfile=password'];
  execFileSync(join(binaries, 'initdb'), ['-D', 'data', '-E', 'UTF8', '--no-locale', '--no-sync', ...access], options);
  const port = await freePort();
  const flags = ['-D', 'data', `--fsync=${durable}`, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'];
  const postgres = spawn(join(binaries, 'postgres'), flags, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(postgres, 'exit');
  await new Promise((resolve, reject) => {
    let said = '';
    postgres.stderr.on('data', (chunk) => {
      said = (said + chunk).slice(-2000);
      if (said.includes('ready to accept connections')) resolve();
    });
    exited.then(() => reject(new Error(`PostgreSQL did not start: ${said}`)), reject);
  });

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}`,
    async stop() {
      postgres.kill('SIGINT');
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}

/** The global set-up of the `postgres` project. */
export async function setup(project) {
  const cluster = await startCluster();
  project.provide('postgresUrl', cluster.url);
  return cluster.stop;
}
