// The browser's database thread. The build copies this folder, unbundled, to /sqlite.
import { openDatabase } from './database.js';
import { becomeOnlyTab } from './onlyTab.js';

const TRANSACTION_GRACE_MS = 10_000;

let hasTurn = false;
let isWanted = false;
let isHandedOver = false;

const opening = openDatabase(becomeOnlyTab(onWanted).then(() => (hasTurn = true)));

async function onWanted() {
  isWanted = true;
  // The newer tab may be ahead in the queue, and this one's turn would then never come.
  const database = hasTurn ? await opening.catch(() => null) : null;
  if (database?.isInTransaction()) setTimeout(handOver, TRANSACTION_GRACE_MS, database);
  else handOver(database);
}

// Ending the thread frees its files and its lock for the newer tab.
function handOver(database) {
  isHandedOver = true;
  try {
    database?.close();
  } finally {
    self.postMessage({ handedOver: true });
    self.close();
  }
}

self.onmessage = async ({ data: { id, method, argument } }) => {
  let database;
  try {
    database = await opening;
    if (isHandedOver) return;
    self.postMessage({ id, result: database[method](argument) });
  } catch ({ message, code }) {
    self.postMessage({ id, error: { message, code: typeof code === 'string' ? code : undefined } });
  }
  if (isWanted && !database?.isInTransaction()) handOver(database);
};
