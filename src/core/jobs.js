/**
 * Upkeep that areas register: refreshing, checking mail, sending, syncing. Each job is told why it is run,
 * 'open', 'refresh' (by hand), 'online', 'timer' (every few minutes) or 'background', and decides if it is due.
 */
export function createJobs(events) {
  const jobs = new Map();
  const running = new Map();

  async function runOne(name, reason) {
    try {
      await jobs.get(name)({ reason });
    } catch (error) {
      events.emit('fault', error);
    }
  }

  function runOnce(name, reason) {
    if (!running.has(name)) {
      running.set(
        name,
        runOne(name, reason).finally(() => running.delete(name)),
      );
    }
    return running.get(name);
  }

  return {
    add: (name, run) => jobs.set(name, run),
    run: (reason) => Promise.all([...jobs.keys()].map((name) => runOnce(name, reason))),
    settled: () => Promise.all(running.values()),
  };
}
