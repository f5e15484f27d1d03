// Bundles the app for both phones, which catches imports and syntax that only a browser accepts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './support/expo.js';
import { main } from './support/project.js';

// Hermes ships no compiler for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

await main(() => {
  const folder = mkdtempSync(join(tmpdir(), 'phone-bundles-'));
  try {
    const options = hasCompiler ? [] : ['--no-bytecode'];
    runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', folder, ...options]);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
});
