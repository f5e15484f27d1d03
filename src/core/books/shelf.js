import { deleteOutline, selectBook, selectOutline, selectShelf } from '../../db/books.js';
import { deleteRecord, patchRecord, saveRecord, upsert } from '../../db/statements.js';
import { feedKey } from '../sources/sourceId.js';
import { idFrom } from '../ids.js';
import { folderOf, originalOf } from './bookFiles.js';

// Only finishing a book brings it to 1.
const NEARLY_FINISHED = 0.99;

export const bookIdAt = (url) => idFrom(feedKey(url));

/** The user's books and where they are in each. */
export function createShelf({ db, clock, files, readingDays }) {
  const get = (id) => selectBook(db, id);
  const placeStatement = (id, where) => saveRecord('book_places', { id, ...where }, clock.stamp());

  async function removeDownload(id) {
    await db.write([deleteOutline(id)]);
    await files.remove(folderOf(id));
  }

  async function clearFiles(id) {
    await files.remove(originalOf(id));
    await removeDownload(id);
  }

  return {
    get,
    list: () => selectShelf(db),
    outline: (id) => selectOutline(db, id),

    async add({ id, format, title, author = '', url = null }) {
      if (await get(id)) return;
      await db.write([
        saveRecord('books', { id, format, title, author, url, addedAt: clock.now() }, clock.stamp()),
      ]);
    },

    store: ({ id }, { outline, downloaded, details }) =>
      db.write([
        upsert('book_outlines', { id, outline, downloaded }),
        ...(details ? [patchRecord('books', id, details, clock.stamp())] : []),
      ]),

    rememberPlace: (id, { chapter, place, progress }) =>
      db.write([placeStatement(id, { chapter, place, progress: Math.min(progress, NEARLY_FINISHED) })]),

    /** Counts the book once for this year, and opens it at the start next time. */
    async finish(id) {
      const book = await get(id);
      if (!book) return;
      const date = readingDays.today();
      const record = {
        id: `${date.slice(0, 4)}:${id}`,
        bookId: id,
        date,
        title: book.title,
        author: book.author,
      };
      await db.write([
        saveRecord('finished_books', record, clock.stamp()),
        placeStatement(id, { chapter: 0, place: 0, progress: 1 }),
      ]);
    },

    /** Takes back a finish that was marked this year. */
    unfinish: (id, { chapter = 0, place = 0, progress = 0 } = {}) =>
      db.write([
        deleteRecord('finished_books', `${readingDays.today().slice(0, 4)}:${id}`, clock.stamp()),
        placeStatement(id, { chapter, place, progress }),
      ]),

    removeDownload,
    clearFiles,
    async remove(id) {
      await db.write([deleteRecord('books', id, clock.stamp())]);
      await clearFiles(id);
    },
  };
}
