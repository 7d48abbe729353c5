import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '../../apps/server/src/platform/settings';
import { startServer } from '../../apps/server/src/server';
import { startExpoService } from './expo-push';
import { addWorker, PASSWORD, setUpFirm } from './server-builders';

// The real server for the phone tests, in a process of its own because it cannot load under Jest.
// A second port sets up a fresh firm for each request, or tells what Expo was given for a worker's phone.
const DATA_DIR = mkdtempSync(join(tmpdir(), 'trades-phone-'));
const expo = await startExpoService('secret');
const push = { EXPO_PROJECT_ID: randomUUID(), EXPO_ACCESS_TOKEN: 'secret', EXPO_PUSH_URL: expo.url };
const server = await startServer(readSettings({ PORT: '0', DATA_DIR, ...push }));
const phones = new Map();

const firms = createServer(async ({ url }, response) => {
  // A test that is busy compiling would not notice an idle connection being closed, and would then use it.
  response.setHeader('connection', 'close');
  if (phones.has(url)) return response.end(JSON.stringify(phones.get(url)));
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  phones.set(`/phones/${worker.userId}`, expo.addPhone());
  response.end(JSON.stringify({ url: `http://127.0.0.1:${server.settings.port}`, password: PASSWORD, admin, worker }));
});
firms.listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${firms.address().port}`));

process.on('disconnect', async () => {
  await server.close();
  rmSync(DATA_DIR, { recursive: true });
  process.exit();
});
