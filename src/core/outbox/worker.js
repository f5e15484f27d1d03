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
    if (running.has(account)) return;
    running.set(
      account,
      sendAll(account).finally(() => running.delete(account)),
    );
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
    if (!closed) await resumeSignedIn();
    while (!closed) {
      const pending = await stored.selectDueTimes(db);
      const now = clock.now();
      for (const { account, dueAt } of pending) if (dueAt <= now) start(account);
      wakeAt(pending.map(({ dueAt }) => dueAt).filter((dueAt) => dueAt > now));
      if (running.size === 0) return;
      await Promise.race(running.values());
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

  return { drain, wake };
}
