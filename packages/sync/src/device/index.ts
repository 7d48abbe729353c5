export { type Device, type DeviceState, openDevice } from './device';
export type { Connection, Transport } from './exchange';
export { keepInSync } from './keep-in-sync';
export { keepTrying } from './keep-trying';
export { createListeners } from './listeners';
export type { Condition, DeviceStore, Query, StoreChange, StoredRow } from './store';
export {
  DEVICE_ENTITIES,
  isStuck,
  JOURNAL_MS,
  needsAttention,
  type OutboxItem,
  shadow,
  type Upload,
  upload,
} from './tables';
export { dueUploads } from './uploads';
