import { LIST, list } from './statements.js';

const MATCHING = 'SELECT rowid FROM search WHERE search MATCH ?';
const MANY_MATCHES = 1500;

/** Every word must be there. Quoted, a word is never read as an operator. */
const toQuery = (words) =>
  words.map(({ word, isPrefix }) => `"${word.replaceAll('"', '""')}"${isPrefix ? '*' : ''}`).join(' ');

const TEXTS =
  'SELECT i.seq, i.id, i.title, i.author, b.html, b.articleHtml FROM items i JOIN bodies b ON b.itemId = i.id';

export const selectQueued = (db, limit) =>
  db.all(`${TEXTS} WHERE i.seq IN (SELECT seq FROM search_queue ORDER BY seq LIMIT ?) ORDER BY i.seq`, [
    limit,
  ]);

export const selectTexts = (db, seqs) => db.all(`${TEXTS} WHERE i.seq IN ${LIST}`, [list(seqs)]);

export const indexPosts = (posts) => [
  ...posts.map(({ seq, words }) => [
    'INSERT OR REPLACE INTO search (rowid, words) VALUES (?, ?)',
    [seq, words],
  ]),
  [`DELETE FROM search_queue WHERE seq IN ${LIST}`, [list(posts.map(({ seq }) => seq))]],
];

/** Of every post when there are no words. Latest arrivals first. */
export async function selectMatchingSeqs(db, words) {
  const rows =
    words.length > 0 ? await db.all(MATCHING, [toQuery(words)]) : await db.all('SELECT seq FROM items');
  return rows.map((row) => row.rowid ?? row.seq).reverse();
}

/** A scope's `matches`. Few matches are fetched and sorted; among many, walking down the dates fills a page sooner. */
export async function matchCondition(db, words) {
  if (words.length === 0) return { condition: ['FALSE', []] };
  const query = toQuery(words);
  const rows = await db.all(`${MATCHING} ORDER BY rowid DESC LIMIT ${MANY_MATCHES}`, [query]);
  const latest = list(rows.map((row) => row.rowid));
  if (rows.length < MANY_MATCHES) return { condition: [`i.seq IN ${LIST}`, [latest]], areFew: true };
  // SQLite gathers all the matches only if the walk reaches a post that arrived before the latest ones.
  return {
    condition: [
      `IIF(i.seq >= ?, i.seq IN ${LIST}, i.seq IN (${MATCHING}))`,
      [rows.at(-1).rowid, latest, query],
    ],
  };
}
