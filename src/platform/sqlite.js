import { openDatabaseAsync } from 'expo-sqlite';
import { cacheStatements } from './statementCache';

const ignore = () => {};

/** Only a browser has a second tab that can take the database over. */
export const otherTab = { hasTakenOver: () => false, subscribe: () => ignore, takeBack: ignore };

export function openSqlite() {
  // Expo's clean-up would also finalize the statements that FTS5 owns, which crashes on close.
  const opening = openDatabaseAsync('library.db', { finalizeUnusedStatementsBeforeClosing: false });
  const prepared = cacheStatements({
    prepare: async (sql) => (await opening).prepareAsync(sql),
    release: (preparing) => preparing.then((statement) => statement.finalizeAsync()).catch(ignore),
  });

  async function run([sql, params = []]) {
    try {
      const statement = await prepared.get(sql);
      return await (await statement.executeAsync(params)).getAllAsync();
    } catch (error) {
      await prepared.drop(sql);
      throw error;
    }
  }

  // A prepared statement has one cursor, so calls must not overlap.
  let lastCall = Promise.resolve();
  const inTurn = (work) => (argument) => {
    const call = lastCall.then(() => work(argument));
    lastCall = call.catch(ignore);
    return call;
  };

  return {
    execute: inTurn(async (statements) => {
      const results = [];
      for (const statement of statements) results.push(await run(statement));
      return results;
    }),
    script: inTurn(async (sql) => (await opening).execAsync(sql)),
    close: inTurn(async () => {
      await Promise.all(prepared.dropAll());
      await (await opening).closeAsync();
    }),
  };
}
