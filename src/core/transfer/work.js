// All that backup and sync load on first use. One entry keeps the code they share out of the browser's first script.
export { inspectBackup, restoreBackup } from '../backup/restoreBackup.js';
export { writeBackup } from '../backup/writeBackup.js';
export { syncOnce } from '../sync/syncOnce.js';
