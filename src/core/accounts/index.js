import {
  forgetRefusal,
  noteRefusal,
  patchOptions,
  selectAccount,
  selectDisconnected,
} from '../../db/accounts.js';
import { patchRecord, saveRecord } from '../../db/statements.js';

export const ACCOUNT_TABLES = ['accounts', 'refused_sign_ins'];

const keychainName = (kind) => `account.${kind}`;

/**
 * The user's accounts, one of each kind: 'blog', 'mail', 'mastodon' and 'atproto'.
 * A secret unlocks only for the details that it was given with, so details that arrive by sync or from a
 * backup can never lead it to another server.
 */
export function createAccounts(app) {
  const { db, clock, secrets } = app;
  const fingerprint = (details) => app.platform.digest(JSON.stringify(details));
  const readKeychain = async (kind) => JSON.parse((await secrets.get(keychainName(kind))) ?? 'null');

  async function load(kind) {
    const row = await selectAccount(db, kind);
    if (!row || row.deleted) return {};
    const entry = await readKeychain(kind);
    return { row, entry: entry?.boundTo === (await fingerprint(row.details)) ? entry : null };
  }

  async function writeKeychain(kind, details, secret) {
    const entry = {
      secret,
      boundTo: await fingerprint(details),
      version: app.newId(),
      savedAt: clock.stamp(),
    };
    await secrets.set(keychainName(kind), JSON.stringify(entry));
  }

  /** An account disconnected on another device loses its secret here too, unless that is a newer one. */
  async function eraseOrphans() {
    for (const { kind, changedAt } of await selectDisconnected(db)) {
      if ((await readKeychain(kind))?.savedAt < changedAt) await secrets.remove(keychainName(kind));
    }
  }
  db.subscribe(['accounts'], () => eraseOrphans().catch((error) => app.events.emit('fault', error)));

  return {
    /** `{ details, options, status, refusal }` or null. Status is 'connected' or 'needsSignIn'. */
    async get(kind) {
      const { row, entry } = await load(kind);
      if (!row) return null;
      const refusal = entry && entry.version === row.refusedVersion ? row.refusal : null;
      const status = entry && !refusal ? 'connected' : 'needsSignIn';
      return { details: row.details, options: row.options, status, refusal };
    },

    secret: async (kind) => (await load(kind)).entry?.secret ?? null,

    /** All three are any JSON. Signing in again with the same details keeps the account's options. */
    async connect(kind, { details, secret, options }) {
      const { row } = await load(kind);
      const kept = JSON.stringify(row?.details) === JSON.stringify(details) ? row.options : {};
      const record = saveRecord(
        'accounts',
        { id: kind, details, options: { ...kept, ...options } },
        clock.stamp(),
      );
      await writeKeychain(kind, details, secret);
      await db.write([record, forgetRefusal(kind)]);
    },

    /** For a renewed token, or a password typed again. */
    async saveSecret(kind, secret) {
      const { row } = await load(kind);
      if (!row) return;
      await writeKeychain(kind, row.details, secret);
      await db.write([forgetRefusal(kind)]);
    },

    /** Merges the changes into the account's options. Null removes one. */
    setOptions: (kind, changes) => db.write([patchOptions(kind, changes, clock.stamp())]),

    /** The account needs a sign-in until it has another secret, or until `tryAgain`. */
    async markRefused(kind, message) {
      const { entry } = await load(kind);
      if (entry) await db.write([noteRefusal(kind, entry.version, message)]);
    },

    tryAgain: (kind) => db.write([forgetRefusal(kind)]),

    async disconnect(kind) {
      await secrets.remove(keychainName(kind));
      const erased = { details: {}, options: {}, deleted: 1 };
      await db.write([patchRecord('accounts', kind, erased, clock.stamp()), forgetRefusal(kind)]);
    },
  };
}
