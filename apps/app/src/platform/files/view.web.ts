import { openFile } from '../browser/files';
import type { OpenFile } from './shelf';

/** Hands a file on the device to the platform's viewer. It is not released, since a tab needs it to print or save. */
export const viewFile = (find: () => Promise<OpenFile>): Promise<void> => openFile(async () => (await find()).uri);
