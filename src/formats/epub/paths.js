import { resolveAddress } from '../address.js';
import { percentDecoded } from '../text/percentDecoded.js';

/** A book's files get addresses on this host, which cannot exist, so their links resolve like any others. */
export const BOOK_ORIGIN = 'https://book.invalid/';

// Books made on Windows or a Mac name their own files in another case, or another form of Unicode.
export const fileKey = (path) => path.replace(/\\/g, '/').normalize('NFC').toLowerCase();

export const addressOfFile = (file) => BOOK_ORIGIN + file.split('/').map(encodeURIComponent).join('/');

/** Where a link in the file `from` leads: `{ file, id }`, or null if it leaves the book. */
export function targetOf(href, from = '') {
  const address = href && resolveAddress(href, addressOfFile(from));
  if (!address?.startsWith(BOOK_ORIGIN)) return null;
  const { pathname, hash } = new URL(address);
  return { file: fileKey(percentDecoded(pathname.slice(1))), id: percentDecoded(hash.slice(1)) };
}

export const anchorKey = ({ file, id = '' }) => `${file}#${id}`;
