import { zipSync } from 'fflate';

export const MB = 1024 * 1024;

/** `unit` again and again, for just under this many megabytes. */
export const flood = (unit, megabytes) => unit.repeat(Math.floor((megabytes * MB - 1000) / unit.length));

export const times = (count, make) => Array.from({ length: count }, (_, n) => make(n)).join('');

export function* endless(start = '') {
  if (start) yield Buffer.from(start);
  for (const chunk = Buffer.alloc(MB / 16, 'a'); ;) yield chunk;
}

/** A file as pickDocument gives it, which is never read if only its size is given. */
export const picked = (content) =>
  typeof content === 'number'
    ? { name: 'a.pdf', type: '', size: content }
    : { name: 'a', size: content.length, read: async () => Buffer.from(content) };

export const rssOf = (items) => `<rss version="2.0"><channel><title>Sample</title>${items}</channel></rss>`;

/** The start of an archive that holds the same file again and again. */
export function repeatedInZip(count, bytes) {
  const archive = Buffer.from(zipSync({ 'a.css': bytes }));
  return Buffer.concat(Array(count).fill(archive.subarray(0, archive.lastIndexOf('PK\x01\x02'))));
}
