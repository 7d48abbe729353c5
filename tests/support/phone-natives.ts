// What a phone has in native code, on Node's own parts: real SQLite, real HTTP and real sockets.
globalThis.fetch = globalThis.nodeFetch;
globalThis.WebSocket = class extends require('ws') {
  // Node's socket throws an error that nobody listens for, and a phone's does not.
  constructor(url) {
    super(url).on('error', () => {});
  }
};

jest.mock('expo-sqlite', () => {
  const { openSqlite } = require('./sqlite');
  const files = new Map();
  return {
    async openDatabaseAsync(name) {
      if (!files.has(name)) files.set(name, openSqlite());
      return { ...files.get(name), closeAsync: async () => {} };
    },
    deleteDatabaseAsync: async (name) => files.delete(name),
  };
});

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    Storage: {
      getItemSync: (key) => values.get(key) ?? null,
      setItemSync: (key, value) => values.set(key, value),
      removeItemSync: (key) => values.delete(key),
      getAllKeysSync: () => [...values.keys()],
      clearSync: () => values.clear(),
    },
  };
});

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) => require('node:crypto').createHash(algorithm).update(bytes).digest(),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-file-system', () => require('./phone-files'));
afterAll(() => require('node:fs').rmSync(require('./phone-files').root, { recursive: true }));

// Under Node, tus-js-client takes a file's bytes where a phone's takes its address.
jest.mock('tus-js-client', () => {
  const { Upload } = jest.requireActual('tus-js-client');
  const read = (file) => require('node:fs').readFileSync(require('./phone-files').pathOf(file));
  return { Upload: jest.fn((file, options) => new Upload(read(file), options)) };
});

jest.mock('expo-network', () => {
  const listeners = new Set();
  return {
    listeners,
    addNetworkStateListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});

jest.mock('expo-notifications', () => require('./phone-notifications'));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
globalThis.expo.modules.AudioStudio = require('./phone-audio').audioStudio;
jest.mock('expo-audio', () => require('./phone-audio').expoAudio);
