import { UserError } from '../formats/UserError.js';
import { firstSchema } from './schema/index.js';

// A database's user_version counts how many of these it has had. Released entries never change.
const MIGRATIONS = [firstSchema];

export const DATABASE_VERSION = MIGRATIONS.length;

export async function migrate(driver) {
  const [[{ user_version: version }]] = await driver.execute([['PRAGMA user_version', []]]);
  if (version > DATABASE_VERSION) {
    throw new UserError('Your data was stored by a newer version of this app. Update the app to open it.');
  }
  // Lets clearing posts give space back.
  if (version === 0) await driver.script('PRAGMA auto_vacuum = INCREMENTAL; VACUUM');
  for (let done = version; done < DATABASE_VERSION; done += 1) {
    await driver.script(`BEGIN; ${MIGRATIONS[done]}; PRAGMA user_version = ${done + 1}; COMMIT;`);
  }
}
