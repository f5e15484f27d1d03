import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUILD_FOLDER } from '../../scripts/support/webBuild.js';

const SCRIPTS = '_expo/static/js/web';

const gzippedKilobytes = (path) => readFileSync(join(BUILD_FOLDER, `${path}.gz`)).length / 1000;

/** The build's scripts: those that index.html loads, and those that load on first use. */
export function builtScripts() {
  const page = readFileSync(join(BUILD_FOLDER, 'index.html'), 'utf8');
  const paths = readdirSync(join(BUILD_FOLDER, SCRIPTS))
    .filter((name) => name.endsWith('.js'))
    .map((name) => `${SCRIPTS}/${name}`);
  return {
    first: paths.filter((path) => page.includes(path)),
    later: paths.filter((path) => !page.includes(path)),
  };
}

export const scriptText = (paths) =>
  paths.map((path) => readFileSync(join(BUILD_FOLDER, path), 'utf8')).join('\n');

export const totalKilobytes = (paths) => paths.reduce((total, path) => total + gzippedKilobytes(path), 0);
