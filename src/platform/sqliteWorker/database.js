/* eslint-disable import/no-unresolved -- the build puts these beside this file */
import { openWithoutRoom, watchForFullDisk } from './fullDisk.js';
import { CONNECTION_PRAGMAS } from './sqlitePragmas.js';
import { cacheStatements } from './statementCache.js';
import loadSqlite from './wasm/index.mjs';

const POOL_FILES = 6;
const OPEN_ATTEMPTS = 100;
const OPEN_PAUSE_MS = 50;

// The other OPFS back ends would start threads of their own that we never use.
globalThis.sqlite3ApiConfig = { disable: { vfs: { kvvfs: true, opfs: true, 'opfs-wl': true } } };

async function openFilePool(sqlite) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs({
        directory: '.database',
        // Without this, a failed attempt deletes the database.
        preserveOnInitFailure: true,
        forceReinitIfPreviouslyFailed: true,
        verbosity: 0,
      });
    } catch (error) {
      // A thread that has just ended holds its files a moment longer than its lock.
      if (error.name !== 'NoModificationAllowedError' || attempt === OPEN_ATTEMPTS) throw error;
      await new Promise((resume) => setTimeout(resume, OPEN_PAUSE_MS));
    }
  }
}

// The library's own row objects read every column's name again for each row.
function rowsOf(statement) {
  const rows = [];
  let names;
  while (statement.step()) {
    names ??= statement.getColumnNames();
    rows.push(Object.fromEntries(names.map((name, column) => [name, statement.get(column)])));
  }
  return rows;
}

export async function openDatabase(turn) {
  const [sqlite] = await Promise.all([loadSqlite(), turn]);
  const { capi } = sqlite;
  openWithoutRoom();
  const pool = await openFilePool(sqlite);
  // A first start that ran out of room leaves too few files, and the pool would never make the rest.
  await pool.reserveMinimumCapacity(POOL_FILES);
  const database = new pool.OpfsSAHPoolDb('/library.db');
  const lackedRoom = watchForFullDisk();
  // These files have no shared memory, so write-ahead logging needs the exclusive mode.
  database.exec(`PRAGMA locking_mode = EXCLUSIVE; ${CONNECTION_PRAGMAS}`);

  const prepared = cacheStatements({
    prepare: (sql) => database.prepare(sql),
    release: (statement) => statement.finalize(),
  });

  function withCode(error) {
    const code = capi.sqlite3_js_rc_str(error.resultCode);
    return Object.assign(error, { code: /IOERR/.test(code) && lackedRoom() ? 'SQLITE_FULL' : code });
  }

  function run([sql, params = []]) {
    try {
      const statement = prepared.get(sql);
      if (params.length) statement.bind(params);
      const rows = rowsOf(statement);
      statement.reset(true);
      return rows;
    } catch (error) {
      prepared.drop(sql);
      throw withCode(error);
    }
  }

  function script(sql) {
    try {
      database.exec(sql);
    } catch (error) {
      throw withCode(error);
    }
  }

  return {
    execute: (statements) => statements.map(run),
    script,
    close: () => void database.close(),
    isInTransaction: () => database.isOpen() && !capi.sqlite3_get_autocommit(database.pointer),
  };
}
