export const selectHighlightsOf = (db, itemId) =>
  db.all('SELECT * FROM highlights WHERE itemId = ? AND NOT deleted ORDER BY place, createdAt', [itemId]);

export const selectPostNote = (db, itemId) =>
  db.get('SELECT * FROM post_notes WHERE id = ? AND NOT deleted', [itemId]);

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
