import Papa from 'papaparse';
import { UserError } from '../UserError.js';

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 20;
const COLUMNS = {
  url: ['url', 'link', 'address', 'href'],
  title: ['title', 'name'],
  added: ['timeadded', 'timestamp', 'saveddate', 'dateadded', 'createdat', 'created', 'date'],
  status: ['status', 'folder', 'location'],
  passage: ['selection'],
};

const columnName = (cell) =>
  cell
    .slice(0, 60)
    .toLowerCase()
    .replace(/\(.*\)|[^a-z]/g, '');
const isHeader = (row) => row.some((cell) => COLUMNS.url.includes(columnName(cell)));

// Undoes the apostrophe that our export, like a spreadsheet, puts before what could be a formula.
const cellText = (cell = '') => cell.trim().replace(/^'(?=\s*[=+\-@])/, '');

// A block at a time: one `replace` over millions of lines takes several times the file's size.
const withLineFeeds = (text) => text.replace(/[^]{1,65536}\n?/g, (block) => block.split(/\r\n?/).join('\n'));

// Papa's fast mode splits the whole file into lines before it reads the first.
const parse = (text, options) => Papa.parse(text, { newline: '\n', fastMode: false, ...options });

/** The separator that gives the widest header row. */
function findSeparator(text) {
  const widths = SEPARATORS.map(
    (delimiter) => parse(text, { delimiter, preview: ROWS_ABOVE_HEADER }).data.find(isHeader)?.length ?? 0,
  );
  if (!widths.some(Boolean)) {
    throw new UserError(
      'This file has no “url” column. Choose a CSV from Pocket or Instapaper, or a browser’s bookmarks file.',
    );
  }
  return SEPARATORS[widths.indexOf(Math.max(...widths))];
}

function positionsIn(header) {
  const names = header.map(columnName);
  return Object.entries(COLUMNS).map(([field, known]) => [
    field,
    names.indexOf(known.find((name) => names.includes(name))),
  ]);
}

/** Gives `onRow` each row of a Pocket or Instapaper export as `{ row, url, title, added, status, passage }`. */
export function readCsvRows(file, onRow) {
  const text = withLineFeeds(file);
  let positions = null;
  let number = 0;

  function step({ data: cells, errors }) {
    number++;
    // A stray quotation mark makes one cell of the rows after it, and they would be lost unseen.
    if (errors.some(({ code }) => code === 'MissingQuotes' || cells.join().includes('\n')))
      throw new UserError(`Row ${number} opens a quotation mark that is never closed.`);
    if (!positions) positions = isHeader(cells) ? positionsIn(cells) : null;
    else if (cells.some((cell) => cell.trim())) {
      const row = { row: number };
      for (const [field, at] of positions) row[field] = cellText(cells[at]);
      if (!COLUMNS.url.includes(row.url.toLowerCase())) onRow(row);
    }
  }

  parse(text, { delimiter: findSeparator(text), step });
}
