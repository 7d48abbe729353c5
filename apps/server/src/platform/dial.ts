import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import ipaddr from 'ipaddr.js';

const CONNECT_TIMEOUT_MS = 8000;
const ADDRESSES_TRIED_MAX = 3;

export interface Network {
  resolve(host: string): Promise<string[]>;
  connect(address: string, port: number): Promise<Socket>;
}

export const systemNetwork: Network = {
  resolve: async (host) => (await lookup(host, { all: true, order: 'ipv4first' })).map(({ address }) => address),
  async connect(address, port) {
    const socket = connect(port, address);
    const timer = setTimeout(() => socket.destroy(new Error('No answer')), CONNECT_TIMEOUT_MS);
    await once(socket, 'connect').finally(() => clearTimeout(timer));
    return socket;
  },
};

export interface Destination {
  host: string;
  port: number;
  allowPrivate: boolean;
  /** A password would cross this connection unencrypted. */
  exposesPassword: boolean;
}

const rangeOf = (address: string) => ipaddr.process(address).range();

type DialFailure = 'hostUnknown' | 'hostPrivate' | 'passwordNeedsTls' | 'unreachable';

/** The addresses of a host that a user named, or why the server must not connect to it. */
export async function checkedAddresses(network: Network, destination: Destination): Promise<string[] | DialFailure> {
  const { host, allowPrivate, exposesPassword } = destination;
  const addresses = await network.resolve(host).catch(() => []);
  if (addresses.length === 0) return 'hostUnknown';
  if (!allowPrivate && addresses.some((address) => rangeOf(address) !== 'unicast')) return 'hostPrivate';
  if (exposesPassword && addresses.some((address) => rangeOf(address) !== 'loopback')) return 'passwordNeedsTls';
  return addresses;
}

/** Connects to an address that was checked, never to the name, which could resolve differently a second time. */
export async function dial(network: Network, destination: Destination): Promise<Socket | DialFailure> {
  const addresses = await checkedAddresses(network, destination);
  if (typeof addresses === 'string') return addresses;
  for (const address of addresses.slice(0, ADDRESSES_TRIED_MAX)) {
    const socket = await network.connect(address, destination.port).catch(() => undefined);
    if (socket) return socket;
  }
  return 'unreachable';
}
