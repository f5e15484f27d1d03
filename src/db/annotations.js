// One post can be stored under several ids, from two feeds or two devices. What is written on one shows on all.
const WITH_TWINS = `
  WITH original AS (SELECT COALESCE((SELECT twinOf FROM items WHERE id = ?), ?) AS id),
  twins AS (SELECT id FROM original UNION SELECT id FROM items WHERE twinOf IN original)`;

export const selectHighlightsOf = (db, itemId) =>
  db.all(
    `${WITH_TWINS} SELECT * FROM highlights WHERE itemId IN twins AND NOT deleted ORDER BY place, createdAt`,
    [itemId, itemId],
  );

export const selectPostNote = (db, itemId) =>
  db.get(
    `${WITH_TWINS} SELECT * FROM post_notes WHERE id IN twins AND NOT deleted ORDER BY id != ? LIMIT 1`,
    [itemId, itemId, itemId],
  );

const ABOUT_POST = 'i.id IS NOT NULL AS stored, COALESCE(i.muted, 0) AS muted';

export const selectHighlights = (db) =>
  db.all(
    `SELECT h.*, ${ABOUT_POST} FROM highlights h LEFT JOIN items i ON i.id = h.itemId
     WHERE NOT h.deleted ORDER BY h.place, h.createdAt`,
  );

export const selectPostNotes = (db) =>
  db.all(
    `SELECT n.*, n.id AS itemId, ${ABOUT_POST} FROM post_notes n LEFT JOIN items i ON i.id = n.id
     WHERE NOT n.deleted`,
  );
