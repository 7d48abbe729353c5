import { act, configure, render, screen } from '@testing-library/react-native';
import * as network from 'expo-network';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Storage } from 'expo-sqlite/kv-store';
import { createElement } from 'react';
import { writeAccount } from '../../apps/app/src/platform/session/stored-account';
import { refreshToken } from '../../apps/app/src/platform/storage/secrets';
import { httpClient } from './http-client';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The app changes by itself as answers arrive, which no `act` could enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Storage.clearSync();
  globalThis.fetch = globalThis.nodeFetch;
});

/** A fresh firm on the real server. Its `admin` and `worker` can also act over HTTP. */
export async function newFirm() {
  const { admin, worker, ...firm } = await (await nodeFetch(process.env.FIRMS_URL)).json();
  const person = (each) => ({ ...each, server: firm.url, ...httpClient(firm.url, each.accessToken, nodeFetch) });
  return { ...firm, admin: person(admin), worker: person(worker) };
}

/** Starts the whole phone app on `path`, with whatever the phone has stored. */
export function startApp(path = '/') {
  // Not `renderRouter`: it turns on fake timers, and the server is real.
  render(createElement(ExpoRoot, { context: getMockContext('src/routes'), location: path }));
}

/** Starts the app with `person` signed in, and waits for the first sync. */
export async function openApp(person, path = '/') {
  const { server, companyId, userId, role, name, email } = person;
  writeAccount({ server, companyId, userId, role, name, email });
  await refreshToken.write(person.refreshToken);
  startApp(path);
  await allSent();
}

export const allSent = () => screen.findByText('All sent');

export function setOnline(online) {
  globalThis.fetch = online ? globalThis.nodeFetch : () => Promise.reject(new TypeError('Network request failed'));
  return act(async () => {
    for (const listener of network.listeners) listener({ isConnected: online });
  });
}
