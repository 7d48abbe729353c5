export type { Effect } from '../workspace';
export { holdersOf } from './access';
export type { Commit } from './commit';
export { type Database, isPassingFault, query } from './database';
export type { AppliedListener, Caller, RejectionListener, ServerContext, ServerPart } from './parts';
export { afterCommand, afterCreate } from './parts';
export { createSyncServer, type SyncServer } from './sync-server';
