import { indexPosts, matchCondition, selectQueued } from '../../db/search.js';
import { visibleText } from '../../formats/html/visibleText.js';
import { breathe } from '../breathe.js';
import { coalesce } from '../coalesce.js';
import { indexedWords, queryWords } from './searchWords.js';
import { snippetOf } from './snippet.js';

const POSTS_AT_ONCE = 100;
const IDLE_MS = 1500;
const MOST_WORDS = 64;

/** The words of a stored body, with those of its extracted article. */
export const textOf = ({ html, articleHtml }) => visibleText(articleHtml ? `${html} ${articleHtml}` : html);

/** Posts are indexed after a refresh, not during it, so that they reach the list sooner. A search waits for that. */
export function attachSearch(app) {
  const { db, events } = app;
  let closed = false;
  let timer;
  let holds = 0;

  // Read and written in one transaction, or an edit in between would leave the queue unindexed.
  const indexSome = () =>
    db.transaction(async (tx) => {
      const posts = [];
      for (const row of await selectQueued(tx, POSTS_AT_ONCE)) {
        await breathe();
        posts.push({ seq: row.seq, words: indexedWords(`${row.title} ${row.author ?? ''} ${textOf(row)}`) });
      }
      if (posts.length > 0) await tx.write(indexPosts(posts));
      return posts.length;
    });

  const catchUp = coalesce(async () => {
    while (!closed && (await indexSome()) === POSTS_AT_ONCE);
  });

  function catchUpWhenIdle() {
    clearTimeout(timer);
    if (closed || holds > 0) return;
    timer = setTimeout(() => catchUp().catch((error) => events.emit('fault', error)), IDLE_MS);
  }

  db.subscribe(['bodies'], catchUpWhenIdle);
  events.on('close', () => {
    closed = true;
    clearTimeout(timer);
  });
  app.jobs.add('search index', catchUp, { last: true });

  app.search = {
    catchUp,
    /** Keeps idle indexing from competing with a long `work` that stores many posts. */
    async after(work) {
      holds += 1;
      clearTimeout(timer);
      try {
        return await work();
      } finally {
        holds -= 1;
        catchUpWhenIdle();
      }
    },
    /** Turns a scope's `search` into the `matches` that the list query takes. */
    async narrow(scope) {
      await catchUp();
      return { ...scope, matches: await matchCondition(db, queryWords(scope.search).slice(0, MOST_WORDS)) };
    },
    async snippet(itemId, search) {
      const body = await app.posts.body(itemId);
      return body ? snippetOf(textOf(body), search) : '';
    },
  };
}
