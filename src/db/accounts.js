import { upsert } from './statements.js';

/** Also returns a disconnected account, which has `deleted` set. */
export async function selectAccount(db, kind) {
  const row = await db.get(
    `SELECT a.*, r.secretVersion AS refusedVersion, r.message AS refusal
     FROM accounts a LEFT JOIN refused_sign_ins r USING (id) WHERE id = ?`,
    [kind],
  );
  return row && { ...row, details: JSON.parse(row.details), options: JSON.parse(row.options) };
}

export const selectDisconnected = (db) => db.all('SELECT id AS kind, changedAt FROM accounts WHERE deleted');

export const patchOptions = (kind, changes, changedAt) => [
  `UPDATE accounts SET options = json_patch(options, ?), changedAt = MAX(?, changedAt + 1)
   WHERE id = ? AND NOT deleted`,
  [JSON.stringify(changes), changedAt, kind],
];

export const noteRefusal = (kind, secretVersion, message) =>
  upsert('refused_sign_ins', { id: kind, secretVersion, message });

export const forgetRefusal = (kind) => ['DELETE FROM refused_sign_ins WHERE id = ?', [kind]];
