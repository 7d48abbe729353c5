import { defer } from '@trades/ui';
import type * as Studio from './studio';

const load = () => import('./studio');

export const RecorderDialog = defer(load)('RecorderDialog');
export const toWav: typeof Studio.toWav = async (pcm) => (await load()).toWav(pcm);
