import * as tus from 'tus-js-client';

export const loadTus = async () => tus;
