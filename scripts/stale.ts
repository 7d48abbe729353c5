import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !/^(node_modules|dist|\.)|\.test\./.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** Builds `output` unless it was built from the same inputs. A build that fails leaves the old one in place. */
export async function buildIfStale(output: string, inputs: string[], build: (folder: string) => Promise<void>) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = (folder: string) => join(folder, '.built-from');
  if (existsSync(stamp(output)) && readFileSync(stamp(output), 'utf8') === fingerprint) return;

  const aside = `${output}-${process.pid}`;
  try {
    await build(aside);
    writeFileSync(stamp(aside), fingerprint);
    rmSync(output, { recursive: true, force: true });
    renameSync(aside, output);
  } finally {
    rmSync(aside, { recursive: true, force: true });
  }
}
