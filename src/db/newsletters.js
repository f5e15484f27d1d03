/** Newest first. */
export const selectPrivateAddresses = (db) =>
  db.all(
    `SELECT id AS address, createdAt, testId, testFailure, verifiedAt FROM newsletter_addresses
     WHERE NOT deleted ORDER BY createdAt DESC, id`,
  );

export const selectNewsletterSourceIds = async (db) =>
  (await db.all(`SELECT id FROM sources WHERE type = 'newsletter' AND NOT deleted`)).map((row) => row.id);

export const selectUnfollowedSenders = (db) =>
  db.all(
    `SELECT id, feedUrl, title FROM source_details WHERE type = 'newsletter' AND deleted
     ORDER BY title COLLATE NOCASE, id`,
  );
