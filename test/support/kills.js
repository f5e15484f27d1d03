import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createCloudDrive } from '../../node/cloudDrive.js';
import { nodePlatform } from '../../node/platform.js';
import { createApp } from '../../src/core/createApp.js';

const KILLS = Number(process.env.KILLS ?? 6);

/** Opens the app in `folder`, checks its database, and resolves to what `work(app)` gives. */
export async function onDevice(folder, work, { drive = '' } = {}) {
  const app = await createApp(nodePlatform(folder, { cloudDrive: createCloudDrive(drive) }));
  try {
    assert.deepEqual(await app.db.all('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
    return await work(app);
  } finally {
    await app.close();
  }
}

async function runUntil(step, folder, work, input = '') {
  const child = fork(new URL('killedRun.js', import.meta.url), [folder, work, input, step], {
    execArgv: [],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  let wasConfirmed = false;
  child.on('message', () => (wasConfirmed = true));
  const [output, [, signal]] = await Promise.all([text(child.stdout), once(child, 'close')]);
  return { steps: Number(output), wasKilled: signal === 'SIGKILL', wasConfirmed };
}

/**
 * Calls `attempt(run)` once to count the work's steps, and then up to KILLS times with a `run` that is killed at
 * one of them. `run(folder, work, input)` resolves to `{ wasKilled, wasConfirmed }`; killedRun.js lists the works.
 */
export async function atEachKill(attempt) {
  let total;
  await attempt(async (...work) => {
    const outcome = await runUntil(0, ...work);
    assert.ok((total = outcome.steps) > 2);
    return outcome;
  });
  const steps = Array.from({ length: KILLS }, (_, kill) => Math.ceil((total * (kill + 1)) / (KILLS + 1)));
  let kills = 0;
  for (const step of new Set(steps)) {
    await attempt(async (...work) => {
      const outcome = await runUntil(step, ...work);
      kills += outcome.wasKilled;
      return outcome;
    });
  }
  // Work that shares its writes takes a few steps more or fewer from run to run, so the last may be missed.
  assert.ok(kills >= new Set(steps).size * 0.8, `only ${kills} runs were killed`);
}
