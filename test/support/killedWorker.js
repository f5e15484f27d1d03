// node killedWorker.js FOLDER WORK WRITES [ADDRESS]: does some work, and dies without warning after WRITES statements.
import { nodePlatform } from '../../node/platform.js';
import { createApp } from '../../src/core/createApp.js';

const [folder, work, writes, address] = process.argv.slice(2);
const platform = nodePlatform(folder);
const { execute, script } = platform.sqlite;
let left = Number(writes);

function dieWhenDue(sql) {
  if (/^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT)/.test(sql) && (left -= 1) < 0)
    process.kill(process.pid, 'SIGKILL');
}

platform.sqlite.execute = async (statements) => {
  const results = [];
  for (const statement of statements) {
    dieWhenDue(statement[0]);
    results.push(...(await execute([statement])));
  }
  return results;
};

if (work === 'migrate') {
  platform.sqlite.script = async (sql) => {
    await script(sql.replace(/COMMIT;$/, ''));
    dieWhenDue('COMMIT');
  };
}

const app = await createApp(platform);
if (work === 'refresh') await app.refresh.run({ byHand: true });
if (work === 'import') {
  const bytes = new Uint8Array(await (await fetch(address)).arrayBuffer());
  await app.sources.importOpml({ size: bytes.length, read: async () => bytes });
}
process.exit();
