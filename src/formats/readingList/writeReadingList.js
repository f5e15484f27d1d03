import Papa from 'papaparse';

// Papa's own pattern misses a formula after spaces or with a second line.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** Pages as a CSV with Pocket's columns, which other read-later apps import. No cell can run as a formula. */
export function writeReadingList(pages) {
  const data = pages.map(({ title, url, savedAt, archived }) => [
    title,
    // A spreadsheet that splits at semicolons would start a new cell here.
    url.replace(/;(?=[=+\-@])/g, '%3B'),
    Math.floor(savedAt / 1000),
    '',
    archived ? 'archive' : 'unread',
  ]);
  const fields = ['title', 'url', 'time_added', 'tags', 'status'];
  const csv = Papa.unparse([fields, ...data], {
    quotes: (cell) => typeof cell === 'string',
    escapeFormulae: FORMULA,
  });
  return `\ufeff${csv}\r\n`;
}
