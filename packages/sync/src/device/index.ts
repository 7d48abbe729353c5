export { type Device, type DeviceSetup, type DeviceState, openDevice } from './device';
export type { Connection, Transport } from './exchange';
export { keepInSync } from './keep-in-sync';
export type { Condition, DeviceStore, Query, StoreChange, StoredRow } from './store';
export { DEVICE_ENTITIES, isStuck, type OutboxItem } from './tables';
