import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { nodePlatform } from '../../../node/platform.js';
import { createApp } from '../../../src/core/createApp.js';
import { testWeb } from '../../support/testApp.js';

const WORKER = fileURLToPath(new URL('../../support/killedWorker.js', import.meta.url));

function device(t) {
  const folder = mkdtempSync(join(tmpdir(), 'reader-killed-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return {
    /** Resolves to whether the process was killed before it finished. */
    kill: async (...work) =>
      (await once(spawn(process.execPath, [WORKER, folder, ...work]), 'exit'))[1] === 'SIGKILL',
    async reopen(look) {
      const app = await createApp(nodePlatform(folder));
      assert.deepEqual(await app.db.all('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
      return look(app).finally(() => app.close());
    },
  };
}

test('killed during a migration, an import and a refresh, the app loses nothing and finishes next time', async (t) => {
  const web = await testWeb(t, { samples: true });
  const opml = web.address('', '/sample.opml');
  const { kill, reopen } = device(t);
  const sourceCount = () => reopen(async (app) => (await app.sources.list()).length);

  assert.ok(await kill('migrate', 0));
  assert.ok(await kill('import', 12, opml));
  assert.equal(await sourceCount(), 0);
  assert.ok(!(await kill('import', Infinity, opml)));
  assert.equal(await sourceCount(), 8);

  for (const writes of [1, 9, 30]) assert.ok(await kill('refresh', writes));
  await reopen(async (app) => {
    await app.refresh.run({ byHand: true });
    for (const source of await app.sources.list()) {
      const blog = Object.values(web.blogs).find(({ feedUrl }) => feedUrl === source.feedUrl);
      assert.equal(await app.posts.count({ sourceIds: [source.id] }), blog.posts.length, source.title);
    }
  });
});

test('a database from a newer release is refused, not changed', async (t) => {
  const { reopen } = device(t);
  await reopen((app) => app.db.script('PRAGMA user_version = 99'));
  await assert.rejects(reopen(), /newer version/);
});
