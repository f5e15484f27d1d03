/** Comes before a number that stands for an element's content. No XML document may hold this character. */
export const ASIDE_MARK = '\x01';

const SECTION_ENDS = { '<![CDATA[': ']]>', '<!--': '-->' };
const CONTAINER_END = /<\/(?:[\w.-]{1,20}:)?(?:item|entry|channel|feed|head)\s*>/iy;
// Atom's <link> and Media RSS's <content> share a name with a text field.
const POINTS_ELSEWHERE = /\s(?:href|url)\s*=|\/$/;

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

function isNameAt(source, name, at) {
  const next = source[at + name.length];
  if (next !== '>' && !(next <= ' ')) return false;
  return (
    source.startsWith(name, at) || source.slice(at, at + name.length).toLowerCase() === name.toLowerCase()
  );
}

/** Where an element's end tag is or, if that is missing, where what holds the element ends. */
function findEnd(source, from, name, mayNest, sectionEnd) {
  let depth = 0;
  for (let at = source.indexOf('<', from); at >= 0; at = source.indexOf('<', at + 1)) {
    if (source[at + 1] === '/') {
      if (isNameAt(source, name, at + 2) && depth-- === 0) return at;
      CONTAINER_END.lastIndex = at;
      if (CONTAINER_END.test(source) && !(mayNest && /head/i.test(source.slice(at, at + 6)))) return at;
    } else if (source[at + 1] === '!') at = Math.max(at, sectionEnd(at) - 1);
    else if (mayNest && isNameAt(source, name, at + 1)) depth++;
  }
  return source.length;
}

/**
 * Makes a function that replaces the content of the named elements, under any prefix, with its number in
 * `texts`. Text is most of a feed and holds most of its faults. The parser, even in a stop node, reads it a
 * character at a time, and a bare < there makes it swallow the items that follow. It gives up past `mostTexts`.
 */
export function createTextSetter(localNames, mostTexts) {
  const name = `(?:[\\w.-]{1,20}:)?(?:${localNames.join('|')})`;
  const start = new RegExp(`<(?:!|(${name})(\\s[^<>]*)?>)`, 'gi');
  const nextField = new RegExp(`<(?:${name}|item|entry)[\\s>]`, 'i');

  return (source) => {
    const sectionEnd = createSectionFinder(source);
    const texts = [];
    let outline = '';
    let copied = 0;
    // Going back for the fields after an unended one reads them twice, so it is rationed.
    let rereadAllowance = source.length * 4;
    start.lastIndex = 0;
    for (let match; texts.length <= mostTexts && (match = start.exec(source));) {
      const written = match[1];
      const attributes = match[2];
      if (!written) start.lastIndex = sectionEnd(match.index) || start.lastIndex;
      else if (!attributes || !POINTS_ELSEWHERE.test(attributes)) {
        const from = start.lastIndex;
        let end = findEnd(source, from, written, attributes?.includes('xhtml'), sectionEnd);
        const isEnded = isNameAt(source, written, end + 2);
        if (!isEnded && (rereadAllowance -= end - from) > 0) {
          const length = source.slice(from, end).search(nextField);
          if (length >= 0) end = from + length;
        }
        outline += source.slice(copied, from) + ASIDE_MARK + texts.length + (isEnded ? '' : `</${written}>`);
        texts.push(source.slice(from, end));
        copied = start.lastIndex = end;
      }
    }
    return { outline: outline + source.slice(copied), texts };
  };
}
