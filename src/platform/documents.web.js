import { createBlobWriter, readInChunks } from './fileChunks.web';
import { files } from './files.web';
import { safeFileName, writeAll } from './writeAll';

const DOWNLOAD_START_MS = 60_000;

const follow = (attributes) => Object.assign(document.createElement('a'), attributes).click();

const describe = (file) => ({
  name: file.name,
  size: file.size,
  type: file.type,
  read: async () => new Uint8Array(await file.arrayBuffer()),
  stream: () => readInChunks(file),
});

/** `types` holds media types and extensions, such as `text/csv` and `.opml`. */
export function pickDocument({ types = [] } = {}) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    const finish = () => {
      input.remove();
      resolve(input.files[0] ? describe(input.files[0]) : null);
    };
    input.accept = types.join(',');
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export async function exportDocument({ name, type, content }) {
  const writer = createBlobWriter((blob) => new Blob([blob], { type }));
  const href = URL.createObjectURL(await writeAll(writer, content));
  follow({ href, download: safeFileName(name) });
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function openStoredFile(path, type) {
  const href = await files.uri(path, type);
  if (!href) throw new Error('This file is no longer on the device.');
  const opensInTab = type === 'application/pdf';
  follow(
    opensInTab ? { href, target: '_blank', rel: 'noopener' } : { href, download: path.split('/').pop() },
  );
}
