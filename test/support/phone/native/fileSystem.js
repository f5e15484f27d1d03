// The native half of expo-file-system, on a temporary folder. Expo's own JavaScript runs above it.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const root = fs.mkdtempSync(join(tmpdir(), 'reader-phone-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

const pathOf = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');
const uriOf = (path) => `file://${encodeURI(path)}`;

function folder(name) {
  fs.mkdirSync(join(root, name));
  return `${uriOf(join(root, name))}/`;
}

class Entry {
  constructor(uri) {
    this.path = pathOf(uri);
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  async copy(target) {
    fs.cpSync(this.path, target.path, { recursive: true });
  }

  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('The destination already exists');
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return uriOf(this.path);
  }

  get exists() {
    return Boolean(this.stats?.isFile());
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  get type() {
    return this.path.endsWith('.json') ? 'application/json' : 'application/octet-stream';
  }

  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
    return {
      close: () => fs.closeSync(descriptor),
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
    };
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${uriOf(this.path)}/`;
  }

  get exists() {
    return Boolean(this.stats?.isDirectory());
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: Boolean(intermediates) });
  }

  createFile(name) {
    const file = new FileSystemFile(uriOf(join(this.path, name)));
    file.create();
    return file;
  }

  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(join(this.path, entry.name)) }));
  }
}

const cloudFolder = folder('Cloud drive');

globalThis.expo.modules.FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: folder('documents'),
  cacheDirectory: folder('cache'),
  pickDirectoryAsync: jest.fn(async () => ({ uri: cloudFolder })),
};

// jest-expo would prefer the package's own mock, which keeps nothing on disk.
jest.mock(
  '../../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => globalThis.expo.modules.FileSystem,
);

// On iOS a picked folder is known by a bookmark, which modules/cloud-folder opens.
globalThis.mockPickDirectory = jest.fn(async () => ({ uri: cloudFolder, bookmark: btoa(cloudFolder) }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pickDirectory: globalThis.mockPickDirectory,
}));

const inBookmarked = (bookmark, name = '') => join(pathOf(atob(bookmark)), name);
globalThis.expo.modules.CloudFolder = {
  list: async (bookmark) => fs.readdirSync(inBookmarked(bookmark)),
  read: async (bookmark, name) => fs.readFileSync(inBookmarked(bookmark, name), 'utf8'),
  write: async (bookmark, name, text) => fs.writeFileSync(inBookmarked(bookmark, name), text),
  remove: async (bookmark, name) => fs.rmSync(inBookmarked(bookmark, name)),
};
