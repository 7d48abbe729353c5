import type { Company } from '@trades/domain/company/company';
import type { Actor } from '@trades/kernel';
import type { Device, DeviceState } from '@trades/sync/device';
import { createContext, useSyncExternalStore } from 'react';
import type { Tapes } from '../audio/tapes';
import type { Store } from '../database/store';
import type { Files } from '../files/files';
import type { Client } from '../server/client';
import { useRequired } from './use-required';

export interface OpenDevice {
  device: Device;
  store: Store;
  client: Client;
  files: Files;
  tapes: Tapes;
  syncNow(): void;
}

export const DeviceContext = createContext<OpenDevice | undefined>(undefined);
export const CompanyContext = createContext<Company | undefined>(undefined);

export const useOpenDevice = (): OpenDevice => useRequired(DeviceContext);

/** The one way for a screen to write. */
export const useDevice = (): Device => useOpenDevice().device;

/** For what only the server can do. Everything else goes through the device, and so works offline. */
export const useClient = (): Client => useOpenDevice().client;

export const useCompany = (): Company => useRequired(CompanyContext);

export function useActor(): Actor {
  const device = useDevice();
  return useSyncExternalStore(device.subscribe, () => device.getState().actor);
}

export function useSyncState(): DeviceState {
  const device = useDevice();
  return useSyncExternalStore(device.subscribe, device.getState);
}

/** Whether a row holds a change that the server does not have yet. */
export function useIsUnsent(rowId: string): boolean {
  const device = useDevice();
  return useSyncExternalStore(device.subscribe, () =>
    device.getState().outbox.some((item) => item.state === 'waiting' && item.effects.some(({ id }) => id === rowId)),
  );
}
