// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAtMs = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const folder = process.argv[2] ?? '.';

// npm writes node_modules/.package-lock.json at the end of each install.
const installedAtMs = changedAtMs(`${folder}/node_modules/.package-lock.json`);

if (installedAtMs < changedAtMs(`${folder}/package-lock.json`)) {
  console.error('Installing packages…');
  const verb = installedAtMs ? 'install --no-save' : 'ci';
  // Output goes to stderr, so that a command's own stdout stays clean.
  const options = { cwd: folder, shell: true, stdio: [0, 2, 2] };
  const { status } = spawnSync(`npm ${verb} --include=dev --loglevel=error`, options);
  process.exitCode = status ?? 1;
}
