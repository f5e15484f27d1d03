import Database from 'better-sqlite3';
import { cacheStatements } from '../src/platform/statementCache.js';

// better-sqlite3 binds every number as a float, where the phone and the browser bind whole ones as integers.
const bindable = (value) => (Number.isSafeInteger(value) ? BigInt(value) : value);

export function openSqlite(path = ':memory:') {
  const database = new Database(path);
  const prepared = cacheStatements({ prepare: (sql) => database.prepare(sql) });

  function run([sql, params = []]) {
    const statement = prepared.get(sql);
    const values = params.map(bindable);
    if (statement.reader) return statement.all(values);
    statement.run(values);
    return [];
  }

  return {
    execute: async (statements) => statements.map(run),
    script: async (sql) => void database.exec(sql),
    close: async () => void database.close(),
  };
}
