import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { makeFolder } from './disk';
import { explainAs, OperatorError } from './operator-error';

/** The lock is the operating system's, so it ends with the process however that ends. */
export async function lockDataFolder(dataDir: string): Promise<{ close(): Promise<void> }> {
  const file = await makeFolder(dataDir)
    .then(() => open(join(dataDir, 'lock'), 'a+', 0o600))
    .catch(explainAs('DATA_DIR must be a folder that can be written to'));
  if (tryLock(file.fd)) return file;
  await file.close();
  throw new OperatorError(`Another Trades process is using ${dataDir}. Stop it, or set another DATA_DIR.`);
}
