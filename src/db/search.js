import { LIST, list } from './statements.js';

const MATCHING = 'SELECT rowid FROM search WHERE search MATCH ?';
const MANY_MATCHES = 1500;

// Shorter words start so many others that splitting them costs more than it saves.
const SHORTEST_TO_SPLIT = 4;
const MOST_STARTS = 40;

const TERMS = 'CREATE VIRTUAL TABLE IF NOT EXISTS temp.search_terms USING fts5vocab (main, search, instance)';

// The word, if the index has it, and the word with each letter that follows it there, at one seek a letter.
const startFrom = (least) =>
  `(SELECT substr(term, 1, length(word) + 1) FROM search_terms
    WHERE term >= ${least} AND term < word || char(0x10FFFF) LIMIT 1)`;
const STARTS = `
  WITH RECURSIVE starts (word, start) AS (
    SELECT word, ${startFrom('word')} FROM (SELECT ? AS word)
    UNION ALL SELECT word, ${startFrom('start || char(IIF(start = word, 1, 0x10FFFF))')} FROM starts WHERE start IS NOT NULL)
  SELECT start FROM starts WHERE start IS NOT NULL LIMIT ${MOST_STARTS + 1}`;

/** Quoted, a word is never read as an operator. */
const quoted = (word) => `"${word.replaceAll('"', '""')}"`;
const starting = (word) => `${quoted(word)}*`;

/**
 * The index reads all of a prefix's posts before it gives the first, but a whole word's only as far as it is asked.
 * So `time*` is put as `time OR timer* OR times*`, which leaves the longest list unread.
 */
async function alternativesFor(db, { word, isPrefix }) {
  if (!isPrefix) return [quoted(word)];
  if (word.length < SHORTEST_TO_SPLIT) return [starting(word)];
  const [first, ...longer] = (await db.all(STARTS, [word])).map((row) => row.start);
  const isWorthSplitting = first === word && longer.length < MOST_STARTS;
  return isWorthSplitting ? [quoted(word), ...longer.map(starting)] : [starting(word)];
}

/** Every word must be there. */
async function toQuery(db, words) {
  await db.script(TERMS);
  const each = await Promise.all(words.map((word) => alternativesFor(db, word)));
  return each.map((alternatives) => `(${alternatives.join(' OR ')})`).join(' AND ');
}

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
    words.length > 0
      ? await db.all(MATCHING, [await toQuery(db, words)])
      : await db.all('SELECT seq FROM items');
  return rows.map((row) => row.rowid ?? row.seq).reverse();
}

/** A scope's `matches`. Few matches are fetched and sorted; among many, walking down the dates fills a page sooner. */
export async function matchCondition(db, words) {
  if (words.length === 0) return { condition: ['FALSE', []] };
  const query = await toQuery(db, words);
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
