import { hastenFetches, selectNextDueAt, selectNextFetch, selectTask } from '../../db/copyQueue.js';
import { HOUR } from '../clock.js';
import { checkQueue } from './checkQueue.js';
import { makeCopy } from './makeCopy.js';

const PAGES_AT_ONCE = 3;

/** Keeps offline copies in step with the saved marks. It starts with the app's first round of jobs. */
export function createWorker(app) {
  const { db, clock, connectivity } = app;
  const controller = new AbortController();
  const { signal } = controller;
  const copying = new Map();
  let turn = Promise.resolve();
  let isAwake = false;
  let isWanted = false;
  let rests = 0;
  let timer;

  const report = (error) => void (signal.aborted || app.events.emit('fault', error));
  const mayFetchInBulk = () =>
    connectivity.isOnline() && !(app.settings.get('wifiOnly') && connectivity.isMetered());

  /** Copies an item now, ahead of the queue. Resolves to the error that stopped it, or null. */
  function copy(id, { again } = {}) {
    if (copying.has(id)) return copying.get(id);
    const work = selectTask(db, id)
      .then((task) => makeCopy(app, id, { task, signal, again }))
      .finally(() => copying.delete(id));
    copying.set(id, work);
    // After a fault, such as a full disk, the queue rests until the next round of jobs.
    work.then(wake, report);
    return work;
  }

  async function round() {
    isWanted = false;
    await checkQueue(app, signal);
    while (!signal.aborted && copying.size < PAGES_AT_ONCE && mayFetchInBulk()) {
      const task = await selectNextFetch(db, clock.now(), copying.keys());
      if (!task) break;
      copy(task.id);
    }
    const dueAt = await selectNextDueAt(db, clock.now());
    clearTimeout(timer);
    if (dueAt && !signal.aborted) timer = setTimeout(wake, Math.min(dueAt - clock.now(), HOUR));
  }

  function wake() {
    if (!isAwake || isWanted || rests > 0 || signal.aborted) return;
    isWanted = true;
    turn = turn.then(round).catch(report);
  }

  /** Leaves the database to `work`, such as an import, and takes up the queue afterwards. */
  async function restDuring(work) {
    rests += 1;
    try {
      return await work();
    } finally {
      rests -= 1;
      wake();
    }
  }

  /** Resolves when nothing is running and nothing more is due. */
  async function settled() {
    for (let seen; seen !== turn || copying.size > 0;) {
      seen = turn;
      await Promise.allSettled([turn, ...copying.values()]);
    }
  }

  app.jobs.add('offline copies', async ({ reason }) => {
    isAwake = true;
    if (reason === 'online' || reason === 'refresh') await db.write([hastenFetches()]);
    wake();
    // The system suspends the app as soon as its background jobs return.
    if (reason === 'background') await settled();
  });
  db.subscribe(['marks', 'saved_links'], wake);
  app.events.on('close', () => {
    controller.abort();
    clearTimeout(timer);
  });

  return { copy, restDuring, settled, mayFetchInBulk };
}
