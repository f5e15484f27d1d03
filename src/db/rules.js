import { LIST, list } from './statements.js';

export const selectRules = (db) =>
  db.all(`SELECT r.id, r.term, r.action, a.id IS NOT NULL AS applied
    FROM rules r LEFT JOIN applied_rules a USING (id) WHERE NOT r.deleted ORDER BY r.term COLLATE NOCASE`);

export const selectMuteCounts = (db) => db.all('SELECT ruleId, COUNT(*) AS posts FROM mutes GROUP BY ruleId');

export const selectWithdrawnRules = (db) =>
  db.all('SELECT id FROM rules WHERE deleted AND (id IN applied_rules OR id IN (SELECT ruleId FROM mutes))');

export const withdrawRule = (id) => [
  ['DELETE FROM mutes WHERE ruleId = ?', [id]],
  ['DELETE FROM applied_rules WHERE id = ?', [id]],
];

export const markApplied = (id) => ['INSERT INTO applied_rules (id) VALUES (?) ON CONFLICT DO NOTHING', [id]];

export const clearMutes = (itemIds) => [`DELETE FROM mutes WHERE itemId IN ${LIST}`, [list(itemIds)]];

/** The rule is checked again here, as it may have been removed while the posts were being matched. */
export const addMatches = (rule, itemIds) => [
  `INSERT INTO ${rule.action === 'mute' ? 'mutes' : 'alerts'} (itemId, ruleId)
   SELECT value, r.id FROM json_each(?), rules r WHERE r.id = ? AND NOT r.deleted ON CONFLICT DO NOTHING`,
  [list(itemIds), rule.id],
];

export const selectUnannounced = (db) =>
  db.all(`SELECT i.id, i.title, i.excerpt, r.term, i.readAt IS NULL AND NOT i.muted AND i.twinOf IS NULL AS isNews
    FROM alerts a CROSS JOIN items i ON i.id = a.itemId JOIN rules r ON r.id = a.ruleId
    WHERE NOT a.announced AND NOT r.deleted ORDER BY i.publishedAt DESC`);

export const markAnnounced = (itemIds) => [
  `UPDATE alerts SET announced = 1 WHERE itemId IN ${LIST}`,
  [list(itemIds)],
];

export const ALERTED = [
  'i.id IN (SELECT itemId FROM alerts JOIN rules r ON r.id = ruleId WHERE NOT r.deleted)',
  [],
];
