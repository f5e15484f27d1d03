import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { openSqlite } from './sqlite.js';

/** The database on a thread of its own, as it is on a phone and in a browser. */
export function openSqliteThread(path) {
  const worker = new Worker(new URL(import.meta.url), { workerData: path, execArgv: [] });
  const calls = [];
  worker.on('message', ({ result, error }) => {
    const { resolve, reject } = calls.shift();
    if (error) reject(Object.assign(new Error(error.message), { code: error.code }));
    else resolve(result);
  });

  const call = (method) => (argument) =>
    new Promise((resolve, reject) => {
      calls.push({ resolve, reject });
      worker.postMessage({ method, argument });
    });

  return {
    execute: call('execute'),
    script: call('script'),
    close: () => call('close')().finally(() => worker.terminate()),
  };
}

if (!isMainThread) {
  const driver = openSqlite(workerData);
  parentPort.on('message', ({ method, argument }) =>
    driver[method](argument).then(
      (result) => parentPort.postMessage({ result }),
      ({ message, code }) => parentPort.postMessage({ error: { message, code } }),
    ),
  );
}
