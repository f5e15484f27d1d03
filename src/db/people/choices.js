export const isNotBlocked = (item) =>
  `NOT EXISTS (SELECT 1 FROM people_choices WHERE id = 'blocked:' || ${item}.sourceId AND NOT deleted)`;

export const selectChoices = (db, kind) =>
  db.all('SELECT target, label FROM people_choices WHERE kind = ? AND NOT deleted ORDER BY changedAt DESC', [
    kind,
  ]);
