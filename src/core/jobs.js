/**
 * Upkeep that areas register: refreshing, checking mail, sending, syncing. Each job is told why it is run,
 * 'open', 'refresh' (by hand), 'online', 'timer' (every few minutes) or 'background', and decides if it is due.
 * A job added with `last` runs after the others, on what they brought.
 */
export function createJobs(events) {
  const jobs = new Map();
  const running = new Map();
  let closed = false;
  events.on('close', () => (closed = true));

  async function runOne(name, reason) {
    try {
      await jobs.get(name).run({ reason });
    } catch (error) {
      events.emit('fault', error);
    }
  }

  function runOnce(name, reason) {
    if (!running.has(name) && !closed)
      running.set(
        name,
        runOne(name, reason).finally(() => running.delete(name)),
      );
    return running.get(name);
  }

  const runPhase = (last, reason) =>
    Promise.all(
      [...jobs.keys()].filter((name) => jobs.get(name).last === last).map((name) => runOnce(name, reason)),
    );

  return {
    add: (name, run, { last = false } = {}) => jobs.set(name, { run, last }),
    async run(reason) {
      await runPhase(false, reason);
      await runPhase(true, reason);
    },
    /** Runs one job now, or once more after its present run. */
    async runOnly(name, reason) {
      await running.get(name);
      await runOnce(name, reason);
    },
    settled: () => Promise.all(running.values()),
  };
}
