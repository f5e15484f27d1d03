import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { packageFolder, runExpo } from './expo.js';
import { ROOT } from './project.js';

export const BUILD_FOLDER = join(ROOT, 'dist');

const SOURCES = [
  'App.js',
  'app.json',
  'babel.config.cjs',
  'index.js',
  'metro.config.cjs',
  'package.json',
  'assets',
  'public',
  'src',
];
const STAMP = join(BUILD_FOLDER, '.sources');

function filesIn(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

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
  cpSync(join(ROOT, 'src/platform/sqliteWorker'), folder, { recursive: true });
  for (const name of ['sqlitePragmas.js', 'statementCache.js'])
    cpSync(join(ROOT, 'src/platform', name), join(folder, name));
  cpSync(join(packageFolder('@sqlite.org/sqlite-wasm'), 'dist'), join(folder, 'wasm'), {
    recursive: true,
    filter: (path) => !/(\.mts|node\.mjs)$/.test(path),
  });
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
  runExpo(['export', '--platform', 'web', '--output-dir', BUILD_FOLDER]);
  addDatabaseThread();
  compress();
  writeFileSync(STAMP, hash);
}
