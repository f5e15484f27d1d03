export const selectPlace = (db, itemId) => db.get('SELECT * FROM reading_places WHERE id = ?', [itemId]);

export const selectFullTextChoice = (db, sourceId) =>
  db.get('SELECT fullText FROM full_text_choices WHERE id = ? AND NOT deleted', [sourceId]);

export const addToDay = ({ id, date, articleSeconds, bookSeconds, pages }, changedAt) => [
  `INSERT INTO reading_days (id, date, articleSeconds, bookSeconds, pages, changedAt) VALUES (?, ?, ?, ?, ?, ?)
   ON CONFLICT (id) DO UPDATE SET articleSeconds = articleSeconds + excluded.articleSeconds,
     bookSeconds = bookSeconds + excluded.bookSeconds, pages = pages + excluded.pages,
     changedAt = MAX(excluded.changedAt, changedAt + 1)`,
  [id, date, articleSeconds, bookSeconds, pages, changedAt],
];

const IN_RANGE = 'date BETWEEN ? AND ? AND NOT deleted';

export const selectDays = (db, from, to) =>
  db.all(
    `SELECT date, SUM(articles) AS articles, TOTAL(articleSeconds + bookSeconds) / 60 AS minutes,
       TOTAL(articleSeconds) / 60 AS articleMinutes, TOTAL(bookSeconds) / 60 AS bookMinutes, TOTAL(pages) AS pages
     FROM (SELECT date, 0 AS articles, articleSeconds, bookSeconds, pages FROM reading_days WHERE ${IN_RANGE}
       UNION ALL SELECT date, COUNT(*), 0, 0, 0 FROM opened_posts WHERE ${IN_RANGE} GROUP BY date)
     GROUP BY date ORDER BY date`,
    [from, to, from, to],
  );

export const selectOpenedPosts = (db, from, to) =>
  db.all(
    `SELECT o.*, i.id IS NOT NULL AS stored, COALESCE(i.muted, 0) AS muted
     FROM opened_posts o LEFT JOIN items i ON i.id = o.itemId WHERE ${IN_RANGE} ORDER BY o.openedAt`,
    [from, to],
  );
