/** Comes before a number that stands for prose. No XML document may hold this character. */
export const PROSE_MARK = '\uffff';

const SECTION_ENDS = { '<![CDATA[': ']]>', '<!--': '-->' };
const CONTAINER_END = /<\/(?:[\w.-]{1,20}:)?(?:item|entry|channel|feed|head)\s*>/iy;

/** Finds the ends of CDATA sections and comments, and does not search twice for one that never comes. */
export function createSectionFinder(source) {
  const endless = new Set();
  return (at) => {
    const opening = source.startsWith('<![CDATA[', at)
      ? '<![CDATA['
      : source.startsWith('<!--', at) && '<!--';
    if (!opening || endless.has(opening)) return 0;
    const end = source.indexOf(SECTION_ENDS[opening], at + opening.length);
    if (end < 0) endless.add(opening);
    return end < 0 ? 0 : end + 3;
  };
}

const isNameAt = (source, name, at) =>
  source.startsWith(name, at) && (source[at + name.length] <= ' ' || source[at + name.length] === '>');

/** Where an element's content ends: at its end tag or, if that is missing, at the end of what holds it. */
function contentEnd(source, from, name, mayNest, sectionEnd) {
  let depth = 0;
  for (let at = source.indexOf('<', from); at >= 0; at = source.indexOf('<', at + 1)) {
    if (source[at + 1] === '/') {
      if (isNameAt(source, name, at + 2) && depth-- === 0) return at;
      CONTAINER_END.lastIndex = at;
      if (!mayNest && CONTAINER_END.test(source)) return at;
    } else if (source[at + 1] === '!') at = Math.max(at, sectionEnd(at) - 1);
    else if (mayNest && isNameAt(source, name, at + 1)) depth++;
  }
  return source.length;
}

/**
 * Makes a function that replaces the content of the named elements, under any prefix, with its number in
 * `texts`. Prose is most of a feed and holds most of its faults. The parser's own stop nodes read it a
 * character at a time, and a bare < in one makes them swallow the items that follow.
 */
export function createProseSetter(localNames) {
  const start = new RegExp(`<(?:!|((?:[\\w.-]{1,20}:)?(?:${localNames.join('|')}))(\\s[^<>]*)?>)`, 'gi');
  return (source) => {
    const sectionEnd = createSectionFinder(source);
    const texts = [];
    let outline = '';
    let copied = 0;
    start.lastIndex = 0;
    for (let match; (match = start.exec(source));) {
      const name = match[1];
      const attributes = match[2] ?? '';
      if (!name) start.lastIndex = sectionEnd(match.index) || start.lastIndex;
      // Media RSS has a <content> too, which holds elements.
      else if (!attributes.endsWith('/') && !attributes.includes('url=')) {
        const from = start.lastIndex;
        const end = contentEnd(source, from, name, attributes.includes('xhtml"'), sectionEnd);
        outline += `${source.slice(copied, from)}${PROSE_MARK}${texts.push(source.slice(from, end)) - 1}`;
        copied = start.lastIndex = end;
      }
    }
    return { outline: outline + source.slice(copied), texts };
  };
}
