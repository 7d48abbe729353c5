import { refuse } from '@trades/kernel';
import type { Device } from '@trades/sync/device';

/** The server prints and adds up what it has, so what waits on the device goes first. */
export async function catchUp(device: Device): Promise<void> {
  if ((await device.sync()) !== 'online') refuse('connection.offline');
}
