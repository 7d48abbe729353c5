import type { AppliedListener, Commit, Database, RejectionListener, ServerPart, SyncServer } from '@trades/sync/server';
import type { FileOwner } from './files/links';
import type { FileStore } from './files/store';
import type { Http } from './http/routes';
import type { JobHandler, Jobs } from './jobs';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Printer } from './pdf/printer';
import type { Signals } from './postgres/signals';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** Runs in the commit that records the arrival of a device's file. */
type FileListener = (commit: Commit, companyId: string) => Promise<void>;

export interface Services {
  settings: Settings;
  log: Log;
  secrets: Secrets;
  /** The embedded database has one connection: inside a transaction, use only that transaction's `db` and `tx`. */
  db: Database;
  sync: SyncServer;
  signals: Signals;
  files: FileStore;
  mail: Mailer;
  jobs: Jobs;
  print: Printer;
  announceFile: FileListener;
}

export type Feature = (services: Services) => {
  routes?(http: Http): void;
  parts?: ServerPart[];
  onApplied?: AppliedListener;
  onRejected?: RejectionListener;
  onFileStored?: FileListener;
  fileOwners?: FileOwner[];
  jobs?: JobHandler[];
};
