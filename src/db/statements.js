// Builders of `[sql, params]`. Table and column names come from our code, never from input.

/** Matches a column against any number of values with one parameter: `id IN ${LIST}` with `list(ids)`. */
export const LIST = '(SELECT value FROM json_each(?))';
export const list = (values) => JSON.stringify([...values]);

/**
 * Inserts any number of rows with one parameter: `INSERT INTO t (columns) ${selectRows(columns)} FROM given`, with
 * `packRows(records, columns)`. Binding each field of each is most of the cost in a browser or on a phone. Each row is made
 * binary first, or reading each of its fields would parse it again.
 */
export const selectRows = (columns) => `
  WITH given AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
  SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}`;
export const packRows = (records, columns) =>
  JSON.stringify(records.map((record) => columns.map((column) => storable(record[column]))));

/** Booleans become 0 or 1, and objects and arrays become JSON. */
export function storable(value) {
  if (value === undefined || value === null) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

// An edit always outranks the version that it replaces, even one stamped by a clock that ran ahead.
const nextStamp = (stamp) => `changedAt = MAX(${stamp}, changedAt + 1)`;

function upsertWith(table, row, key, assign) {
  const columns = Object.keys(row);
  return [
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (${key}) DO UPDATE SET ${columns.map(assign).join(', ')}`,
    Object.values(row).map(storable),
  ];
}

const takeNew = (column) => `${column} = excluded.${column}`;

/** Inserts the row, or sets the given columns of the row that has its key. */
export const upsert = (table, row, key = 'id') => upsertWith(table, row, key, takeNew);

/** Creates, revives or changes a record that the user made. `changedAt` comes from `app.clock.stamp()`. */
export const saveRecord = (table, record, changedAt) =>
  upsertWith(table, { ...record, deleted: 0, changedAt }, 'id', (column) =>
    column === 'changedAt' ? nextStamp('excluded.changedAt') : takeNew(column),
  );

export function patchRecord(table, id, changes, changedAt) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return [
    `UPDATE ${table} SET ${assignments.join(', ')}, ${nextStamp('?')} WHERE id = ?`,
    [...Object.values(changes).map(storable), changedAt, id],
  ];
}

/** Leaves a tombstone, so that the deletion reaches other devices. */
export const deleteRecord = (table, id, changedAt) => patchRecord(table, id, { deleted: 1 }, changedAt);
