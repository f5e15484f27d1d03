import { upsert } from './statements.js';

/** Small JSON values that belong to this device alone: neither synced nor backed up. */
export function createDeviceState(db) {
  const statement = (key, value) => upsert('device_state', { key, value: JSON.stringify(value) }, 'key');
  return {
    statement,
    set: (key, value) => db.write([statement(key, value)]),
    async get(key) {
      const row = await db.get('SELECT value FROM device_state WHERE key = ?', [key]);
      return row && JSON.parse(row.value);
    },
  };
}
