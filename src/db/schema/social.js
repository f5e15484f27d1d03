export const sql = `
CREATE TABLE network_timelines (network TEXT PRIMARY KEY, posts TEXT NOT NULL, fetchedAt INTEGER NOT NULL);
CREATE TRIGGER network_account_changed AFTER UPDATE OF details ON accounts WHEN OLD.details != NEW.details BEGIN
  DELETE FROM network_timelines WHERE network = NEW.id;
END;
`;

export const tables = { network_timelines: 'cache' };
