const listeners = new Set();
let takenOver = false;

/**
 * One tab at a time runs the app, so that nothing is sent or synced twice, and the newest tab wins.
 * In an older one, database calls stay unanswered. `takeBack` reloads, as all it has in memory is stale.
 */
export const otherTab = {
  hasTakenOver: () => takenOver,
  subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  takeBack: () => location.reload(),
};

export function openSqlite() {
  // Browsers may refuse, and then evict the data only when the disk runs short.
  navigator.storage?.persist();

  const worker = new Worker('/sqlite/worker.js', { type: 'module' });
  const calls = new Map();
  let lastId = 0;
  let failure;

  worker.onmessage = ({ data: { id, result, error, handedOver } }) => {
    if (handedOver) {
      takenOver = true;
      listeners.forEach((listener) => listener());
      return;
    }
    if (error) calls.get(id).reject(Object.assign(new Error(error.message), { code: error.code }));
    else calls.get(id).resolve(result);
    calls.delete(id);
  };
  worker.onerror = ({ message = 'its program did not load' }) => {
    failure = new Error(`The database could not start: ${message}`);
    calls.forEach(({ reject }) => reject(failure));
  };

  const call = (method) => (argument) =>
    new Promise((resolve, reject) => {
      if (failure) throw failure;
      calls.set(++lastId, { resolve, reject });
      worker.postMessage({ id: lastId, method, argument });
    });

  return { execute: call('execute'), script: call('script'), close: call('close') };
}
