import { delayAccount, patchJob, pauseAccount, unclearJob } from '../../db/outbox.js';
import { CANNOT_TELL } from '../../services/sendErrors.js';
import { afterFailure, isDefinite } from './afterFailure.js';

// A server may still be working on a request whose connection was cut, so a look waits this long.
const SETTLING_MS = 15_000;

/** Marks a job sent, together with whatever its handler keeps of the result. */
export async function markSent({ db, clock }, handler, job, result) {
  const changes = { state: 'sent', message: null, inDoubt: 0, result: JSON.stringify(result ?? null) };
  const recorded = (await handler.record?.(job, result ?? null)) ?? [];
  await db.write([patchJob(job.id, changes, clock.stamp()), unclearJob(job.id), ...recorded]);
}

/** One try at a claimed job. Doubt is stored before the step that cannot be undone, so it outlives a kill. */
export async function attempt(app, handler, stored) {
  const { db, clock } = app;
  let passedNoReturn = false;

  async function save(changes) {
    await db.write([patchJob(job.id, changes, clock.stamp())]);
    Object.assign(job, changes);
  }

  const job = {
    ...stored,
    remember: (changes) => save({ progress: { ...job.progress, ...changes } }),
    async pointOfNoReturn() {
      await save({ inDoubt: 1, notBefore: clock.now() + SETTLING_MS });
      passedNoReturn = true;
    },
  };

  async function deliver() {
    if (job.inDoubt) {
      const found = handler.look ? await handler.look(job) : CANNOT_TELL;
      if (found) return found;
      await save({ inDoubt: 0 });
    }
    return handler.send(job);
  }

  async function recordFailure(error) {
    if (passedNoReturn && isDefinite(error)) Object.assign(job, { inDoubt: 0, notBefore: 0 });
    else if (passedNoReturn) job.notBefore = clock.now() + SETTLING_MS;

    const circumstances = {
      now: clock.now(),
      online: await app.connectivity.isOnline(),
      failsAtOnce: handler.failsAtOnce,
    };
    const { wholeAccount, ...next } = afterFailure(job, error, circumstances);
    const own = { ...next, inDoubt: job.inDoubt, notBefore: Math.max(job.notBefore, next.notBefore ?? 0) };
    if (next.state === 'paused') await app.accounts.markRefused(job.account, next.message);
    await db.write([
      patchJob(job.id, own, clock.stamp()),
      ...(wholeAccount ? [delayAccount(job.account, next)] : []),
      ...(next.state === 'paused' ? [pauseAccount(job.account, next.message)] : []),
    ]);
  }

  try {
    const result = await deliver();
    if (result === CANNOT_TELL) await save({ state: 'unknown', message: null });
    else await markSent(app, handler, job, result);
  } catch (error) {
    await recordFailure(error);
  }
}
