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

/** The rows of a Pocket or Instapaper export as `{ row, url, title, added, status, passage }`, all text. */
export function readCsvRows(file) {
  const text = file.replace(/\r\n?/g, '\n');
  const parse = (delimiter, preview) => Papa.parse(text, { delimiter, preview, newline: '\n' });
  const headerWidth = (delimiter) => parse(delimiter, ROWS_ABOVE_HEADER).data.find(isHeader)?.length ?? 0;
  const widths = SEPARATORS.map(headerWidth);
  if (!widths.some(Boolean)) {
    throw new UserError(
      'This file has no “url” column. Choose a CSV from Pocket or Instapaper, or a browser’s bookmarks file.',
    );
  }
  const { data, errors } = parse(SEPARATORS[widths.indexOf(Math.max(...widths))]);
  // A stray quotation mark makes one cell of the rows after it, and they would be lost unseen.
  const broken = errors.find(({ code, row }) => code === 'MissingQuotes' || data[row]?.join().includes('\n'));
  if (broken) throw new UserError(`Row ${broken.row + 1} opens a quotation mark that is never closed.`);

  const headerAt = data.findIndex(isHeader);
  const names = data[headerAt].map(columnName);
  const positions = Object.entries(COLUMNS).map(([field, known]) => [
    field,
    names.indexOf(known.find((name) => names.includes(name))),
  ]);
  return data.flatMap((cells, index) => {
    if (index <= headerAt || cells.every((cell) => !cell.trim())) return [];
    const row = Object.fromEntries(positions.map(([field, at]) => [field, cellText(cells[at])]));
    return COLUMNS.url.includes(row.url.toLowerCase()) ? [] : [{ ...row, row: index + 1 }];
  });
}
