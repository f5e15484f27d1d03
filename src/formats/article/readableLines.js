import { pageBlocks } from './pageBlocks.js';
import { pageFacts } from './pageFacts.js';
import { closest, elementsIn, parsePage } from './pageTree.js';
import { readMetadata } from './readMetadata.js';
import { removeClutter } from './removeClutter.js';

const isMargin = ({ name }) => name === 'footer' || name === 'aside';

/**
 * A page's title and its visible text, a line to a paragraph or table row, without menus, footers and adverts.
 * Unlike an article it keeps lists of links, prices and the like, which are what people watch.
 */
export function readableLines(html, { url }) {
  const page = parsePage(html);
  const { title } = readMetadata(pageFacts(page), url);
  removeClutter(page);
  const [main] = elementsIn(page, ({ name, attribs }) => name === 'main' || attribs.role === 'main');
  const lines = [];
  let lastRow = null;
  for (const { element, text } of pageBlocks(main ?? page)) {
    if (!text || closest(element, isMargin)) continue;
    const row = /^t[dh]$/.test(element.name) ? element.parent : null;
    lines.push(row && row === lastRow ? `${lines.pop()} · ${text}` : text);
    lastRow = row;
  }
  return { title, lines };
}
