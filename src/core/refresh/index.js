import { countFailure, putStatus } from '../../db/sources.js';
import { siteOf } from '../../formats/address.js';
import { breathe } from '../breathe.js';
import { MINUTE } from '../clock.js';
import { loadReaders, refreshSource } from './refreshSource.js';

const FEED_TYPES = ['rss', 'atom', 'json', 'video', 'podcast'];
const AUTOMATIC_INTERVAL = 15 * MINUTE;
const PORTAL_HOSTS = 3;
const EXCUSED = new Set(['slow-down', 'offline', 'storage-full']);
const NO_ANSWER = new Set(['unreachable', 'timeout']);

/**
 * Emits 'refresh' with `{ running, byHand, done, total, failed: [{ source, message }], outage }`.
 * `outage` is 'offline', 'portal' (online, but no site answered) or null.
 */
export function attachRefresh(app) {
  const { db, clock, events } = app;
  const fetchers = new Map(FEED_TYPES.map((type) => [type, (source) => refreshSource(app, source)]));
  const afterSteps = [];
  const inFlight = new Map();
  let progress = { running: false, byHand: false, done: 0, total: 0, failed: [], outage: null };

  function report(changes) {
    progress = { ...progress, ...changes };
    events.emit('refresh', progress);
  }

  function isDue(source, byHand) {
    const now = clock.now();
    if (!fetchers.has(source.type) || source.retryAt > now) return false;
    if (byHand) return true;
    return !(source.freshUntil > now) && Math.abs(now - (source.lastFetched ?? 0)) >= AUTOMATIC_INTERVAL;
  }

  async function attempt(source) {
    try {
      return { source, statements: (await fetchers.get(source.type)(source)) ?? [] };
    } catch (error) {
      return { source, error };
    } finally {
      report({ done: progress.done + 1 });
    }
  }

  async function refreshAll(sources) {
    const attempts = [];
    for (const source of sources) await breathe(() => attempts.push(attempt(source)));
    const outcomes = await Promise.all(attempts);
    db.announce();
    const failures = outcomes.filter(({ error }) => error);
    const outage = outageIn(outcomes, failures, app.connectivity.isOnline());
    // That only the feeds known to be failing gave no answer says nothing about the connection.
    const nothingNew = outage === 'portal' && failures.every(({ source }) => source.failCount > 0);
    const nextTry = outage && !nothingNew ? null : clock.now() + AUTOMATIC_INTERVAL;
    await db.write([
      ...outcomes.flatMap(({ statements }) => statements ?? []),
      ...failures.flatMap((failure) => failureStatements(failure, !outage, nextTry)),
    ]);
    const noRoom = failures.find(({ error }) => error.code === 'storage-full');
    if (noRoom) throw noRoom.error;
    const blamed = outage && !nothingNew ? [] : failures;
    const failed = blamed.map(({ source, error }) => ({ source, message: error.message }));
    report({ outage: nothingNew ? null : outage, failed: [...progress.failed, ...failed] });
  }

  /** Refreshes what is due, or by hand everything. Sources that are being fetched already are waited for. */
  async function run({ byHand = false, sourceIds } = {}) {
    const chosen = sourceIds && new Set(sourceIds);
    const followed = await app.sources.list();
    // Even if nothing is due yet, so that a pull finds them ready. On a timer, so that requests leave first.
    if (followed.length > 0) setTimeout(loadReaders, 0);
    const due = followed.filter((source) => chosen?.has(source.id) !== false && isDue(source, byHand));
    const waitedFor = due.map((source) => inFlight.get(source.id));
    const sources = due.filter((source) => !inFlight.has(source.id));
    if (sources.length > 0) {
      const earlier = progress.running ? progress : { byHand: false, done: 0, total: 0, failed: [] };
      report({
        ...earlier,
        running: true,
        byHand: byHand || earlier.byHand,
        total: earlier.total + sources.length,
      });
      const batch = refreshAll(sources).finally(() => {
        for (const source of sources) inFlight.delete(source.id);
        if (inFlight.size === 0) report({ running: false });
      });
      for (const source of sources) inFlight.set(source.id, batch);
      waitedFor.push(batch);
    }
    await Promise.all(waitedFor);
    if (due.length > 0) await Promise.all(afterSteps.map((step) => step()));
    return progress;
  }

  app.settings.addDefaults({ wifiOnly: false });
  app.jobs.add('feeds', async ({ reason }) => {
    if (reason === 'online') report({ outage: null });
    // By hand, the screen that was pulled asks for its own sources.
    if (reason === 'refresh' || (app.settings.get('wifiOnly') && app.connectivity.isMetered())) return;
    await run();
  });

  app.refresh = {
    run,
    progress: () => progress,
    afterEach: (step) => afterSteps.push(step),
    /** Makes another type of source refreshable: `fetcher(source)` stores its posts, or throws a UserError. */
    addFetcher: (type, fetcher) => fetchers.set(type, fetcher),
  };
}

function outageIn(outcomes, failures, online) {
  if (failures.length < outcomes.length || failures.some(({ error }) => error.code === 'storage-full'))
    return null;
  if (failures.every(({ error }) => error.code === 'offline')) return 'offline';
  if (!online && failures.every(({ error }) => NO_ANSWER.has(error.code))) return 'offline';
  const hosts = new Set(failures.map(({ source }) => siteOf(source.feedUrl)));
  return hosts.size >= PORTAL_HOSTS ? 'portal' : null;
}

// A failing feed is tried no more often than a healthy one, or one bad minute would break it.
function failureStatements({ source, error }, counts, nextTry) {
  const freshUntil = nextTry && Math.max(nextTry, error.freshUntil ?? 0);
  const waits =
    freshUntil || error.retryAt ? [putStatus(source.id, { retryAt: error.retryAt, freshUntil })] : [];
  return counts && !EXCUSED.has(error.code) ? [...waits, countFailure(source.id, error.message)] : waits;
}
