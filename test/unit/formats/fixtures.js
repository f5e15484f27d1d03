import { parseFeed } from '../../../src/formats/feed/parseFeed.js';
import { cleanHtml } from '../../../src/formats/html/cleanHtml.js';

export const FEED_URL = 'https://a.test/feed.xml';
export const POST_URL = 'https://a.test/blog/p/';

export const rss = (items, { head = '', namespaces = '' } = {}) =>
  `<?xml version="1.0"?>\n<rss version="2.0" ${namespaces}><channel><title>Ann</title><link>https://a.test/</link>${head}${items}</channel></rss>`;

export const atom = (entries, attributes = '') =>
  `<feed xmlns="http://www.w3.org/2005/Atom" ${attributes}><title>Ann</title>${entries}</feed>`;

export const read = (text) => parseFeed(text, { url: FEED_URL });
export const rssItem = (fields, options) => read(rss(`<item>${fields}</item>`, options)).entries[0];
export const atomEntry = (fields, attributes) =>
  read(atom(`<entry>${fields}</entry>`, attributes)).entries[0];

/** Without the dir attributes, which have tests of their own. */
export const tidy = (html) => html.replaceAll(' dir="auto"', '');
export const shown = (entry) => tidy(cleanHtml(entry.rawHtml, entry).html);
export const clean = (html) => tidy(cleanHtml(html, { baseUrl: POST_URL }).html);

/** Quick by default; FUZZ_RUNS=100000 makes it long, and FUZZ_SEED tries other input. */
export const FUZZ = {
  seed: Number(process.env.FUZZ_SEED ?? 20260101),
  numRuns: Number(process.env.FUZZ_RUNS ?? 300),
};
