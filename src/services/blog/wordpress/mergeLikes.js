import { Parser } from 'htmlparser2';
import differenceBy from 'lodash/differenceBy.js';
import { htmlBlock } from './blocks.js';

export const LIST_CLASS = 'blog-rss-reader-likes';
const ENTRY_ID = /^like-[\da-f]{16}$/;
const EMPTY_LIST = htmlBlock(`<ul class="h-feed ${LIST_CLASS}">\n</ul>`);

/** Where the app's list and its entries stand in the page's source. */
function locate(source) {
  const entries = [];
  const open = [];
  let listStart = null;
  const parser = new Parser({
    onopentag(name, attributes) {
      if (attributes.class?.split(/\s+/).includes(LIST_CLASS)) listStart ??= parser.endIndex + 1;
      const isEntry = name === 'li' && ENTRY_ID.test(attributes.id);
      open.push(
        isEntry && { id: attributes.id, likedAt: Number(attributes['data-liked']), start: parser.startIndex },
      );
    },
    onclosetag(name, isImplied) {
      const entry = open.pop();
      if (entry) entries.push({ ...entry, end: isImplied ? parser.startIndex : parser.endIndex + 1 });
    },
  });
  parser.end(source);
  return { listStart, entries };
}

/**
 * The page's source with the likes in `add` (`{ id, likedAt, html }`) put in their places, newest first, and the
 * ids in `remove` taken out. Every other character stays, such as the user's words and other devices' likes.
 */
export function mergeLikes(source, { add = [], remove = [] }) {
  const { listStart, entries } = locate(source);
  const present = new Set(entries.map((entry) => entry.id));
  const missing = add.filter(({ id }) => !present.has(id) && present.add(id));
  if (listStart === null && missing.length > 0) {
    // An unclosed comment or script at the end of the page would swallow a list put after it.
    const listed =
      locate(withList(source)).listStart === null ? `${EMPTY_LIST}\n\n${source}` : withList(source);
    return mergeLikes(listed, { add, remove });
  }

  const removals = entries
    .filter((entry) => remove.includes(entry.id))
    .map(({ start, end }) => ({ start: source[start - 1] === '\n' ? start - 1 : start, end, text: '' }));
  const insertions = missing
    .sort((a, b) => b.likedAt - a.likedAt)
    .map((like) => {
      const at = entries.findLast((entry) => entry.likedAt > like.likedAt)?.end ?? listStart;
      return { start: at, end: at, text: `\n${like.html}` };
    });

  let done = 0;
  const pieces = [...insertions, ...removals]
    .sort((a, b) => a.start - b.start)
    .map(({ start, end, text }) => {
      const kept = source.slice(done, Math.max(done, start));
      done = Math.max(done, end);
      return kept + text;
    });
  return pieces.join('') + source.slice(done);
}

export const withList = (source) => (source ? `${source}\n\n${EMPTY_LIST}` : EMPTY_LIST);

/** The change that turned one version of the page into another. */
export function likesChangedBetween(before, after) {
  const [earlier, later] = [locate(before).entries, locate(after).entries];
  return {
    add: differenceBy(later, earlier, 'id').map((entry) => ({
      ...entry,
      html: after.slice(entry.start, entry.end),
    })),
    remove: differenceBy(earlier, later, 'id').map((entry) => entry.id),
  };
}
