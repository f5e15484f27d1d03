import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { copyFiles } from './files.js';
import { CACHE_FOLDER, IS_INSTALLED_PACKAGE, packageFolder, readJson, ROOT } from './project.js';

export const SOURCES = [
  'App.js',
  'app.json',
  'babel.config.cjs',
  'index.js',
  'metro.config.cjs',
  'package.json',
  'assets',
  'plugins',
  'public',
  'src',
];

/**
 * Where the app is built. A checkout builds in place. An installed package may be read-only, and Babel
 * treats code under node_modules differently, so it is built from a copy in the user's cache.
 */
export const BUILD_PROJECT = IS_INSTALLED_PACKAGE
  ? join(CACHE_FOLDER, `app-${createHash('sha256').update(ROOT).digest('hex').slice(0, 8)}`)
  : ROOT;

export function prepareBuildProject() {
  if (!IS_INSTALLED_PACKAGE) return;
  rmSync(BUILD_PROJECT, { recursive: true, force: true });
  for (const source of SOURCES) copyFiles(join(ROOT, source), join(BUILD_PROJECT, source));
  for (const name of Object.keys(readJson(ROOT, 'package.json').dependencies)) {
    const link = join(BUILD_PROJECT, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(packageFolder(name), link, 'junction');
  }
}
