import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

// The part of expo-file-system that the app uses, on a real folder.
export const root = fs.mkdtempSync(join(tmpdir(), 'trades-phone-files-'));
export const pathOf = (place) => (place.uri ?? place).replace('file://', '');

class Place {
  constructor(...parts) {
    this.uri = `file://${join(...parts.map(pathOf))}`;
  }
  get name() {
    return basename(this.uri);
  }
  get exists() {
    return fs.existsSync(pathOf(this));
  }
  delete = () => fs.rmSync(pathOf(this), { recursive: true });
}

export class File extends Place {
  get size() {
    return fs.statSync(pathOf(this)).size;
  }
  get lastModified() {
    return fs.statSync(pathOf(this)).mtimeMs;
  }
  create = () => this.write('');
  write = (bytes) => fs.writeFileSync(pathOf(this), bytes);
  bytes = async () => new Uint8Array(fs.readFileSync(pathOf(this)));
  moveSync = (to) => fs.renameSync(pathOf(this), pathOf(to));
}

export class Directory extends Place {
  create = () => fs.mkdirSync(pathOf(this), { recursive: true });
  list = () => fs.readdirSync(pathOf(this)).map((name) => new File(this, name));
}

export const Paths = { document: new Directory(root, 'Documents') };
