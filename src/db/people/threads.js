import { LIST, list } from '../statements.js';
import { isNotBlocked } from './choices.js';

const isShown = (item) => `${item}.hiddenAt IS NULL AND NOT ${item}.muted AND ${isNotBlocked(item)}`;

// Fragments are ignored, except where nothing else tells a post from the home page or from its neighbours.
const NAMES_THE_POST = `(
  (l.anchor != '' AND substr(target.url, -length(l.anchor)) = l.anchor)
  OR (target.urlKey GLOB '*[/?]*' AND (instr(target.url, '#') = 0 OR NOT EXISTS (
    SELECT 1 FROM items other
    WHERE other.urlKey = target.urlKey AND +other.sourceId = target.sourceId AND other.id != target.id))))`;

// A link blog's posts carry the addresses of other sites, so its two feeds can seem to answer each other.
const IS_ONE_SITE = `(answer.sourceId IS target.sourceId OR EXISTS (
  SELECT 1 FROM source_status a, source_status b WHERE a.id = answer.sourceId AND b.id = target.sourceId AND a.url = b.url))`;

const IS_ANSWER = `NOT ${IS_ONE_SITE} AND ${NAMES_THE_POST}`;

// A post that two sources carry counts once.
const ONCE = (item) => `COALESCE(${item}.url, ${item}.id)`;

/** `{ targetId, answerId, kind }` for each followed post that links to one of these, oldest first. */
export const selectAnswers = (db, targetIds) =>
  db.all(
    `SELECT target.id AS targetId, answer.id AS answerId, l.kind, MIN(answer.seq)
     FROM items target CROSS JOIN links l ON l.toKey = target.urlKey CROSS JOIN items answer ON answer.id = l.fromId
     WHERE target.id IN ${LIST} AND answer.inFeed AND ${isShown('answer')} AND ${IS_ANSWER}
     GROUP BY target.id, ${ONCE('answer')} ORDER BY answer.publishedAt, answer.seq`,
    [list(targetIds)],
  );

/** The followed posts that these link to: first what they say that they answer, then the newest. */
export const selectAnswered = (db, answerIds) =>
  db.all(
    `SELECT target.id AS targetId, answer.id AS answerId, l.kind, MIN(target.seq)
     FROM items answer CROSS JOIN links l ON l.fromId = COALESCE(answer.twinOf, answer.id)
       CROSS JOIN items target ON target.urlKey = l.toKey
     WHERE answer.id IN ${LIST} AND target.inFeed AND ${isShown('target')} AND ${IS_ANSWER}
     GROUP BY answer.id, ${ONCE('target')} ORDER BY l.kind = 'reply' DESC, target.publishedAt DESC`,
    [list(answerIds)],
  );

export const selectShortBodies = (db, ids, longestHtml) =>
  db.all(`SELECT itemId, html FROM bodies WHERE itemId IN ${LIST} AND length(html) <= ?`, [
    list(ids),
    longestHtml,
  ]);
