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

  async function runAgain(name, reason) {
    await running.get(name);
    await runOnce(name, reason);
  }

  // A run that is under way will do, except for someone who asked by hand.
  function runPhase(last, reason) {
    const names = [...jobs.keys()].filter((name) => jobs.get(name).last === last);
    return Promise.all(names.map((name) => (reason === 'refresh' ? runAgain : runOnce)(name, reason)));
  }

  return {
    add: (name, run, { last = false } = {}) => jobs.set(name, { run, last }),
    async run(reason) {
      await runPhase(false, reason);
      await runPhase(true, reason);
    },
    /** Runs one job now, or once more after its present run. */
    runOnly: runAgain,
    settled: () => Promise.all(running.values()),
  };
}
