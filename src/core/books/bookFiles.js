import { UserError } from '../../formats/UserError.js';
import { idFrom } from '../ids.js';
import { describeStatus } from '../net/failures.js';

// An id can come from a backup or a sync file, so it is never used as a path.
export const folderOf = (id) => `books/${idFrom(id)}`;
/** The user's own file, which cannot be downloaded again and so lies where backups look. */
export const originalOf = (id) => `epubs/${idFrom(id)}.epub`;

/** Streams an address into a file, with no limit on time unless it stalls. A failure leaves no file. */
export async function downloadFile(app, url, path, { onProgress, ...options }) {
  const writer = await app.files.createWriter(path);
  let received = 0;
  async function onChunk(bytes, { headers }) {
    // A hotel's sign-in page, or a site's "are you a robot", arrives as a success.
    if (
      /^text\/html/i.test(headers['content-type'] ?? '') &&
      received === 0 &&
      bytes[0] !== 'P'.charCodeAt(0)
    )
      throw new UserError('The site sent a web page instead of the book.');
    await writer.write(bytes);
    received += bytes.length;
    const expected = Number(headers['content-length']);
    onProgress({ received, share: expected ? Math.min(1, received / expected) : 0 });
  }
  try {
    const response = await app.http.request(url, {
      purpose: 'Books',
      timeoutMs: Infinity,
      onChunk,
      ...options,
    });
    if (!response.ok) throw new UserError(describeStatus(response.status));
    if (received === 0) throw new UserError('The site sent an empty file.');
  } catch (error) {
    await writer.abort();
    throw error;
  }
  await writer.close();
}
