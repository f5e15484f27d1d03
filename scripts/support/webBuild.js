import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { gzipSync } from 'node:zlib';
import { BUILD_PROJECT, prepareBuildProject, SOURCES } from './buildProject.js';
import { runExpo } from './expo.js';
import { copyFiles, filesIn } from './files.js';
import { packageFolder, ROOT } from './project.js';

export const BUILD_FOLDER = join(BUILD_PROJECT, 'dist');

const STAMP = join(BUILD_FOLDER, '.sources');

function sourcesHash() {
  const hash = createHash('sha256');
  for (const source of [...SOURCES, 'package-lock.json', 'scripts/support/webBuild.js']) {
    for (const file of filesIn(join(ROOT, source))) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

// Metro cannot bundle sqlite-wasm, so the database thread is served as plain modules.
function addDatabaseThread() {
  const folder = join(BUILD_FOLDER, 'sqlite');
  copyFiles(join(ROOT, 'src/platform/sqliteWorker'), folder);
  for (const name of ['sqlitePragmas.js', 'statementCache.js']) {
    copyFiles(join(ROOT, 'src/platform', name), join(folder, name));
  }
  const isForBrowsers = (file) => !/(\.mts|node\.mjs)$/.test(file);
  copyFiles(join(packageFolder('@sqlite.org/sqlite-wasm'), 'dist'), join(folder, 'wasm'), isForBrowsers);
}

/** What public/offline.js keeps, so that the app opens while the launcher is not running. */
function listFiles(version) {
  const files = filesIn(BUILD_FOLDER).map((file) => `/${relative(BUILD_FOLDER, file).replaceAll(sep, '/')}`);
  writeFileSync(join(BUILD_FOLDER, 'offline.json'), JSON.stringify({ version, files }));
}

function compress() {
  for (const file of filesIn(BUILD_FOLDER).filter((path) => /\.(m?js|css|wasm|ttf)$/.test(path))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

/** Builds the browser app, unless the last build was made from the same sources. */
export function ensureWebBuild() {
  const hash = sourcesHash();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return;
  console.log('Building the app. The first build takes about a minute.');
  prepareBuildProject();
  runExpo(['export', '--platform', 'web'], { cwd: BUILD_PROJECT });
  addDatabaseThread();
  listFiles(hash);
  compress();
  writeFileSync(STAMP, hash);
}
