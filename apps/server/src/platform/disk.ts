import { mkdir, open } from 'node:fs/promises';
import { dirname } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Makes a file's bytes, or the names in a folder, survive a power cut. */
export async function flush(path: string): Promise<void> {
  // Windows flushes nothing that was opened for reading, and folders not at all.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function makeFolder(path: string): Promise<void> {
  const topmost = await mkdir(path, { recursive: true, mode: 0o700 });
  if (!topmost) return;
  for (let made = path; made.length >= topmost.length; made = dirname(made)) await flush(dirname(made));
}

/** The file is there whole or not at all, and only its owner can read it. */
export async function writeDurably(path: string, bytes: Buffer): Promise<void> {
  await makeFolder(dirname(path));
  await writeFileAtomic(path, bytes, { mode: 0o600 });
  await flush(dirname(path));
}
