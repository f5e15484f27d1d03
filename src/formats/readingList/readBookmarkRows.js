import { Parser } from 'htmlparser2';
import { UserError } from '../UserError.js';

/** The links of a browser's bookmarks file or Pocket's HTML export, in the shape of `readCsvRows`. */
export function readBookmarkRows(html) {
  if (!/<!doctype netscape-bookmark|<dt>\s*<a\s|\stime_added=/i.test(html)) {
    throw new UserError('This is not a bookmarks file. In your browser, choose “Export bookmarks to HTML”.');
  }
  const rows = [];
  const section = { title: '' };
  let reading = null;
  const parser = new Parser({
    onopentag(name, attributes) {
      // Pocket lists its archive under a heading of its own.
      if (name === 'h1') reading = Object.assign(section, { title: '' });
      if (name !== 'a') return;
      const added = attributes.add_date ?? attributes.time_added ?? '';
      reading = {
        row: rows.length + 1,
        url: attributes.href ?? '',
        title: '',
        added,
        status: section.title,
        passage: '',
      };
      rows.push(reading);
    },
    ontext(text) {
      if (reading) reading.title += text;
    },
    onclosetag(name) {
      if (name === 'a' || name === 'h1') reading = null;
    },
  });
  parser.end(html);
  return rows;
}
