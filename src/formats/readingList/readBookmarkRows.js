import { scanHtml } from '../html/scanHtml.js';
import { decodeEntities } from '../text/decodeEntities.js';
import { UserError } from '../UserError.js';

/**
 * Gives `onRow` each link of a browser's bookmarks file or Pocket's HTML export, in the shape of `readCsvRows`.
 * A row's title is filled in afterwards.
 */
export function readBookmarkRows(html, onRow) {
  if (!/<!doctype netscape-bookmark|<dt>\s*<a\s|\stime_added=/i.test(html)) {
    throw new UserError('This is not a bookmarks file. In your browser, choose “Export bookmarks to HTML”.');
  }
  let count = 0;
  const section = { title: '' };
  let reading = null;
  scanHtml(html, {
    open(name, attributes) {
      // Pocket lists its archive under a heading of its own.
      if (name === 'h1') reading = Object.assign(section, { title: '' });
      if (name !== 'a') return;
      const added = attributes.add_date ?? attributes.time_added ?? '';
      reading = {
        row: ++count,
        url: attributes.href ?? '',
        title: '',
        added,
        status: section.title,
        passage: '',
      };
      onRow(reading);
    },
    text(source) {
      if (reading) reading.title += decodeEntities(source);
    },
    close(name) {
      if (name === 'a' || name === 'h1') reading = null;
    },
  });
}
