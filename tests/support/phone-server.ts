import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '../../apps/server/src/platform/settings';
import { startServer } from '../../apps/server/src/server';
import { addWorker, PASSWORD, setUpFirm } from './server-builders';

// The real server for the phone tests, in a process of its own because it cannot load under Jest.
// A second port sets up a fresh firm for each request.
const DATA_DIR = mkdtempSync(join(tmpdir(), 'trades-phone-'));
const server = await startServer(readSettings({ PORT: '0', DATA_DIR }));

const firms = createServer(async (_request, response) => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  response.end(JSON.stringify({ url: `http://127.0.0.1:${server.settings.port}`, password: PASSWORD, admin, worker }));
});
firms.listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${firms.address().port}`));

process.on('disconnect', async () => {
  await server.close();
  rmSync(DATA_DIR, { recursive: true });
  process.exit();
});
