import { collapseSpace } from './collapseSpace.js';
import { decodeEntities } from './decodeEntities.js';
import { withoutControls } from './withoutControls.js';

const LONGEST_LINE = 4000;
const UNEVEN = /[&<\0-\x1f]|\s\s|[^\S ]/;
const FORMATTING =
  /<(\/?)(a|abbr|b|big|br|cite|code|del|div|em|font|h[1-6]|i|img|ins|kbd|mark|p|q|s|samp|small|span|strike|strong|sub|sup|tt|u|var)(\s[^<>]*)?\/?>/gi;

// "<em>Dune</em>" is formatting, but "The <em> element" and "Vec<T>" are what the title says.
function withoutFormatting(title) {
  const tags = [...title.matchAll(FORMATTING)];
  const namesWith = (slash) =>
    new Set(tags.filter((tag) => tag[1] === slash).map((tag) => tag[2].toLowerCase()));
  const [started, ended] = [namesWith(''), namesWith('/')];
  return title.replace(FORMATTING, (tag, _, written, attributes) => {
    const name = written.toLowerCase();
    if (name === 'br') return /\s$/.test(title.split(tag, 1)[0]) && !tag.includes('/') ? tag : ' ';
    if (!(started.has(name) && ended.has(name)) && !attributes?.includes('=')) return tag;
    return name === 'p' || name === 'div' ? ' ' : '';
  });
}

/** One line of plain text from a title or name, which feeds escape once, twice or not at all. */
export function plainLine(text, mayHoldTags = true) {
  if (text.length <= LONGEST_LINE && !UNEVEN.test(text)) return text.trim();
  const line = text.slice(0, LONGEST_LINE);
  const decoded = decodeEntities(mayHoldTags && line.includes('<') ? withoutFormatting(line) : line);
  return collapseSpace(withoutControls(decoded));
}
