import { join } from 'node:path';
import { digest, randomBytes } from './digest.js';
import { createFiles } from './files.js';
import { loopbackTransport } from './loopbackTransport.js';
import { createMemorySecrets } from './secrets.js';
import { openSqlite } from './sqlite.js';

/** A device made of Node, for tests and benchmarks. Its database and files are in `folder`. */
export function nodePlatform(folder, { openDatabase = openSqlite, ...overrides } = {}) {
  return {
    sqlite: overrides.sqlite ?? openDatabase(join(folder, 'reader.db')),
    files: createFiles(join(folder, 'files')),
    transport: loopbackTransport(),
    storage: memoryStorage(),
    secrets: createMemorySecrets(),
    connectivity: switchableConnectivity(),
    pushGateway: recordingPushGateway(),
    locate: async () => null,
    digest,
    randomBytes,
    ...overrides,
  };
}

function memoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    clear: async () => values.clear(),
    setItem: async (key, value) => void values.set(key, value),
  };
}

function recordingPushGateway() {
  const raised = [];
  return { raised, schedule: async (alert) => void raised.push(alert) };
}

function switchableConnectivity() {
  const listeners = new Set();
  const state = { online: true, metered: false };
  return {
    isOnline: () => state.online,
    isMetered: () => state.metered,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(changes) {
      Object.assign(state, changes);
      for (const listener of listeners) listener();
    },
  };
}
