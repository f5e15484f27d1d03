import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE } from '../../../src/core/clock.js';
import { foldersUnder } from '../../../src/core/sources/folderTree.js';
import { syncedContents } from '../../support/data/contents.js';
import { createHistory, DEVICES, LIMITS, STEPS } from '../../support/data/history.js';

const HISTORIES = process.env.CI || process.env.FUZZ_RUNS ? 1000 : 50;

const step = fc.record({
  name: fc.oneof(
    ...Object.entries(STEPS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  device: fc.nat(DEVICES - 1),
  first: fc.nat(11),
  second: fc.nat(11),
});
const clockError = fc.constantFrom(0, 0, 0, 0, -3 * MINUTE, 3650 * DAY, -3650 * DAY);

/** Judged from what each user saw and when, with no knowledge of how versions are stamped. */
function assertRightVersionsWon(contents, versions) {
  for (const [key, made] of versions) {
    const [table, id] = key.split('/');
    const final = JSON.stringify(contents[table].find((record) => record.id === id));
    const winners = made.filter((version) => version.json === final);
    assert.ok(winners.length > 0, `${key} ended as something that no device wrote`);
    assert.ok(
      !made.some((version) => version.replaced === final),
      `${key} lost a change that was made on top of it`,
    );
    if (made.every((version) => version.isClockRight))
      assert.equal(final, made.at(-1).json, `${key} is not the latest`);
  }
}

async function assertKeptTextIsThere(app, contents) {
  const saved = contents.marks.filter((mark) => mark.kind === 'saved');
  for (const { itemId } of [...saved, ...contents.highlights].filter((record) => !record.deleted)) {
    assert.match((await app.posts.body(itemId))?.html ?? '', new RegExp(`Text of ${itemId}`));
  }
}

async function assertNoFolderIsHidden(app, contents) {
  const shown = foldersUnder(await app.folders.tree());
  assert.equal(shown.length, contents.folders.filter((folder) => !folder.deleted).length);
}

test(`three devices on a faulty drive converge with nothing lost, in ${HISTORIES} histories`, async () => {
  const histories = [
    fc.array(step, { minLength: 15, maxLength: 50, size: 'max' }),
    fc.array(clockError, { minLength: DEVICES, maxLength: DEVICES }),
  ];
  const property = fc.asyncProperty(...histories, async (steps, clockErrors) => {
    const history = await createHistory(clockErrors);
    try {
      for (const next of steps) await history.take(next);
      await history.settle();
      const apps = [...history.apps(), await history.joinNewDevice()];
      const [contents, ...others] = await Promise.all(apps.map(syncedContents));
      for (const other of others) assert.deepEqual(other, contents);
      assertRightVersionsWon(contents, history.versions);
      for (const app of apps) {
        await assertKeptTextIsThere(app, contents);
        await assertNoFolderIsHidden(app, contents);
        assert.equal((await app.sync.status()).fault, null);
      }
      assert.deepEqual(history.drive.trespasses, []);
      const records = Object.values(contents).flat().length;
      assert.ok(
        history.drive.cloud.size <=
          apps.length * (LIMITS.smallFiles + 1 + (2 * records) / LIMITS.fileRecords),
      );
    } finally {
      await history.close();
    }
  });
  await fc.assert(property, { seed: 6, numRuns: HISTORIES, endOnFailure: true });
});
