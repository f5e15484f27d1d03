import { LIST, list, upsert } from '../statements.js';

export const selectVisits = (db) => db.all('SELECT * FROM site_visits');
export const selectVisit = (db, id) => db.get('SELECT * FROM site_visits WHERE id = ?', [id]);
export const putVisit = (visit) => upsert('site_visits', visit);

export const replaceBlogroll = (sourceId, entries) => [
  ['DELETE FROM blogrolls WHERE sourceId = ?', [sourceId]],
  ...entries.map(({ blog, title, url, feedUrl, folder }, position) => [
    'INSERT INTO blogrolls VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
    [sourceId, position, blog, title, url, feedUrl, folder, entries.length],
  ]),
];

export const selectBlogrolls = (db, sourceIds) =>
  db.all(`SELECT * FROM blogrolls WHERE sourceId IN ${LIST} ORDER BY sourceId, position`, [list(sourceIds)]);
