// node killedRun.js DEVICE_FOLDER restore|sync PATH STEP: does the work, and is killed outright at that SQL statement.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCloudDrive } from '../../../node/cloudDrive.js';
import { nodePlatform } from '../../../node/platform.js';
import { openSqlite } from '../../../node/sqlite.js';
import { createApp } from '../../../src/core/createApp.js';
import { pickedFile } from './contents.js';

const [folder, work, path, step] = process.argv.slice(2);
const driver = openSqlite(join(folder, 'reader.db'));
let [count, fatalStep] = [0, Infinity];

async function execute(statements) {
  const results = [];
  for (const statement of statements) {
    if ((count += 1) === fatalStep) process.kill(process.pid, 'SIGKILL');
    results.push(...(await driver.execute([statement])));
  }
  return results;
}

const app = await createApp(
  nodePlatform(folder, { sqlite: { ...driver, execute }, cloudDrive: createCloudDrive(path) }),
);
const run = work === 'sync' ? app.sync.run : (await app.backup.open(pickedFile(readFileSync(path)))).restore;
[count, fatalStep] = [0, Number(step)];
await run();
console.log(count);
await app.close();
