import { openURL } from 'expo-linking';
import type * as Web from './files.web';

/** A phone's own viewer prints, saves and shares. */
export const openFile: typeof Web.openFile = async (findUrl) => void (await openURL(await findUrl()));

export const downloadFile: typeof Web.downloadFile = openFile;
