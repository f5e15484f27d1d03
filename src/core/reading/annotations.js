import {
  selectAnnotated,
  selectHighlights,
  selectHighlightsOf,
  selectPostNote,
  selectPostNotes,
} from '../../db/annotations.js';
import { deleteRecord, patchRecord, saveRecord } from '../../db/statements.js';
import { highlightsMarkdown } from '../../formats/highlightsMarkdown.js';
import { citationOf } from './citation.js';

const ONLY = {
  highlight: (post) => ({ ...post, note: null }),
  note: (post) => ({ ...post, highlights: post.highlights.filter(({ note }) => note) }),
};

/** Highlights, the notes attached to them, and each post's own note. All are private. */
export function createAnnotations({ db, clock, newId }) {
  const changeHighlight = (id, changes) => patchRecord('highlights', id, changes, clock.stamp());
  const unwritten = new Map();

  /** Keystrokes that come faster than the disk replace the one that is waiting, so no backlog can be lost. */
  function writeLatest(key, write) {
    const entry = unwritten.get(key) ?? {};
    const release = () => unwritten.get(key) === entry && unwritten.delete(key);
    unwritten.set(key, Object.assign(entry, { write }));
    entry.written ??= db.transaction((tx) => (release(), entry.write(tx))).finally(release);
    return entry.written;
  }

  /** By post, for these or for all, the latest annotated first: `{ itemId, title, url, sourceTitle, note, highlights, … }`. */
  async function byPost(itemIds) {
    const [highlights, notes] = await Promise.all([
      selectHighlights(db, itemIds),
      selectPostNotes(db, itemIds),
    ]);
    const posts = new Map();
    function postOf({ itemId, title, url, sourceTitle, stored }, at) {
      const post = posts.get(itemId) ?? {
        itemId,
        title,
        url,
        sourceTitle,
        stored,
        at,
        highlights: [],
      };
      post.at = Math.max(post.at, at);
      posts.set(itemId, post);
      return post;
    }
    for (const highlight of highlights) postOf(highlight, highlight.createdAt).highlights.push(highlight);
    for (const note of notes) postOf(note, note.writtenAt).note = note.text;
    return [...posts.values()].sort((a, b) => b.at - a.at || (a.itemId < b.itemId ? -1 : 1));
  }

  return {
    byPost,
    /** The first `limit` posts with a `kind`, 'highlight' or 'note': `{ posts, entries, mutedPosts }`. */
    async latest(kind, { withMuted = false, limit }) {
      const { itemIds, ...totals } = await selectAnnotated(db, kind, { withMuted, limit });
      return { ...totals, posts: (await byPost(itemIds)).map(ONLY[kind]) };
    },
    exportMarkdown: async () => highlightsMarkdown(await byPost()),

    highlightsOf: (itemId) => selectHighlightsOf(db, itemId),
    /** `quote` comes from describeQuote. Highlighting the same passage again returns the highlight that it has. */
    highlight: (post, { text, prefix, suffix, place }) =>
      db.transaction(async (tx) => {
        const isSame = (other) => other.text === text && other.prefix === prefix && other.suffix === suffix;
        const existing = (await selectHighlightsOf(tx, post.id)).find(isSame);
        if (existing) return existing;
        const highlight = {
          id: newId(),
          itemId: post.id,
          text,
          prefix,
          suffix,
          place,
          createdAt: clock.now(),
        };
        await tx.write([saveRecord('highlights', { ...highlight, ...citationOf(post) }, clock.stamp())]);
        return highlight;
      }),
    setHighlightNote: (id, note) =>
      writeLatest(id, (tx) => tx.write([changeHighlight(id, { note: note.trim() || null })])),
    removeHighlight: (id) => db.write([deleteRecord('highlights', id, clock.stamp())]),
    restoreHighlight: (id) => db.write([changeHighlight(id, { deleted: 0 })]),

    noteOf: async (itemId) => (await selectPostNote(db, itemId))?.text ?? '',
    /** An empty note removes it. */
    setNote: (post, text) =>
      writeLatest(post.id, async (tx) => {
        const { id } = (await selectPostNote(tx, post.id)) ?? post;
        const note = { id, text: text.trim(), writtenAt: clock.now(), ...citationOf(post) };
        const stamp = clock.stamp();
        await tx.write([
          note.text ? saveRecord('post_notes', note, stamp) : deleteRecord('post_notes', id, stamp),
        ]);
      }),
  };
}
