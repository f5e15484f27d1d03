// What sqlite-wasm's file pool does badly on a full disk, mended for this thread alone.
const PROBE = '.opfs-sahpool-sync-check-';
const EMPTY_PROBE = { createSyncAccessHandle: () => ({ close() {} }) };

const isQuota = (error) => error.name === 'QuotaExceededError';

function wrap(type, name, around) {
  const original = type.prototype[name];
  type.prototype[name] = function wrapped(...inputs) {
    return around(() => original.apply(this, inputs), ...inputs);
  };
}

/** The pool first makes a scratch file to test the browser. With no room for it, nothing could even be read. */
export function openWithoutRoom() {
  let skipped;
  wrap(FileSystemDirectoryHandle, 'getFileHandle', (get, name) =>
    get().catch((error) => {
      if (!isQuota(error) || !name.startsWith(PROBE)) throw error;
      skipped = name;
      return EMPTY_PROBE;
    }),
  );
  wrap(FileSystemDirectoryHandle, 'removeEntry', (remove, name) => name === skipped || remove());
}

/** The pool reports every failed write as an I/O error. The result tells whether the last one lacked room. */
export function watchForFullDisk() {
  let lackedRoom = false;
  wrap(globalThis.FileSystemSyncAccessHandle, 'write', (write) => {
    try {
      lackedRoom = false;
      return write();
    } catch (error) {
      lackedRoom = isQuota(error);
      throw error;
    }
  });
  return () => lackedRoom;
}
