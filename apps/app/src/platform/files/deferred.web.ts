import { fetchEarly } from '@trades/ui';

export const loadTus = fetchEarly(() => import('tus-js-client'));
