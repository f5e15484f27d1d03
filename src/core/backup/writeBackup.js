import { toBase64 } from '@exodus/bytes/base64.js';
import { BACKED_UP_TABLES, describeTables, pagesOf, toBatch } from '../../db/records.js';
import { selectSizesAfter, selectWholePosts } from '../../db/wholePosts.js';
import { breathe } from '../breathe.js';
import { recordSize, splitBySize } from '../transfer/splitBySize.js';
import { encodeBackup } from './backupFile.js';
import { listBackedUpFiles } from '../transfer/storedFiles.js';

const LINE_BYTES = 500_000;
const POSTS_AT_ONCE = 200;
const RECORDS_AT_ONCE = 1000;

async function* fileEntries({ files }) {
  for (const { path } of await listBackedUpFiles(files)) {
    // A page that is unsaved while the backup runs takes its files with it.
    const bytes = await files.read(path);
    for (let offset = 0; offset < bytes?.length; offset += LINE_BYTES) {
      const base64 = toBase64(bytes.subarray(offset, offset + LINE_BYTES));
      yield { file: { path, size: bytes.length, offset, base64 } };
    }
  }
}

async function* postEntries({ db }) {
  for (
    let page, after = 0;
    (page = await selectSizesAfter(db, after, POSTS_AT_ONCE)).length > 0;
    after = page.at(-1).seq
  ) {
    for (const run of splitBySize(page, (post) => post.size, LINE_BYTES)) {
      yield {
        posts: await selectWholePosts(
          db,
          run.map((post) => post.id),
        ),
      };
    }
  }
}

async function* recordEntries({ db }) {
  for (const [table, columns] of await describeTables(db, BACKED_UP_TABLES)) {
    for await (const page of pagesOf(db, table, columns, RECORDS_AT_ONCE)) {
      for (const run of splitBySize(page, recordSize, LINE_BYTES)) yield { batch: toBatch(table, run) };
    }
  }
}

// In the order of restoring: whatever a record points at is in place before the record is.
async function* entries(app) {
  for (const part of [fileEntries, postEntries, recordEntries]) {
    for await (const entry of part(app)) {
      yield entry;
      await breathe();
    }
  }
  yield { settings: app.settings.chosen() };
}

export const writeBackup = (app) =>
  encodeBackup(entries(app), { createdAt: app.clock.now(), digest: app.platform.digest });
