import * as stored from '../../db/outbox.js';
import { HOUR } from '../clock.js';
import { attempt } from './attempt.js';

/** Sends what is due, one job at a time for each account, so that a slow server holds up no other. */
export function createWorker(app, handlers) {
  const { db, clock } = app;
  const running = new Map();
  let timer;
  let closed = false;

  app.events.on('close', () => {
    closed = true;
    clearTimeout(timer);
  });

  async function sendAll(account) {
    for (let job; !closed && (job = await stored.selectNext(db, account, clock.now()));) {
      const signIn = account && (await app.accounts.get(account));
      if (account && signIn?.status !== 'connected') {
        await db.write([stored.pauseAccount(account, signIn?.refusal ?? null)]);
        return;
      }
      const [claimed] = await db.write([stored.claimJob(job.id)]);
      if (claimed.length > 0) await attempt(app, handlers.get(job.kind), job);
    }
  }

  function start(account) {
    const run = running.get(account) ?? sendAll(account).finally(() => running.delete(account));
    running.set(account, run);
    // It may fail before `drain` gets to await it, and `drain` reports the failure.
    run.catch(() => {});
    return run;
  }

  async function resumeSignedIn() {
    for (const { account } of await stored.selectPausedAccounts(db)) {
      if ((await app.accounts.get(account))?.status === 'connected')
        await db.write([stored.resumeAccount(account)]);
    }
  }

  function wakeAt(times) {
    clearTimeout(timer);
    if (closed || times.length === 0) return;
    timer = setTimeout(wake, Math.min(HOUR, Math.min(...times) - clock.now()));
    timer.unref?.();
  }

  /** Resolves when nothing more can be sent for now. */
  async function drain() {
    while (!closed) {
      const runs = new Map(running);
      const later = [];
      await resumeSignedIn();
      for (const account of new Set([...handlers.values()].map((handler) => handler.account ?? ''))) {
        const dueAt = runs.has(account) ? null : await stored.selectDueTime(db, account);
        if (dueAt > clock.now()) later.push(dueAt);
        else if (dueAt !== null) runs.set(account, start(account));
      }
      wakeAt(later);
      if (runs.size === 0) return;
      await Promise.race(runs.values());
    }
  }

  // Many writes in a row wake it once.
  let waking = false;
  async function wake() {
    if (waking) return;
    waking = true;
    await new Promise((resolve) => setTimeout(resolve));
    waking = false;
    await drain().catch((error) => closed || app.events.emit('fault', error));
  }

  /** A job is left as 'sending' by a kill, or by storage that was too full to record what became of it. */
  const recover = () => stored.requeueInterrupted(running.keys());

  return { drain, wake, recover };
}
