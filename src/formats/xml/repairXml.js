import { createSectionFinder } from './setTextAside.js';

const NAME = String.raw`[A-Za-z_][\w.:-]{0,99}`;
// A quoted value may hold > and <, but not the start of a line or of an end tag.
const VALUE = String.raw`=\s*"[^"<]*(?:<[^"\n]*)?"(?=[\s/>])|=\s*'[^'<]*'(?=[\s/>])`;
const TAG = new RegExp(String.raw`<(/?)(${NAME})(?=[\s/>])`, 'y');
const TAG_PART = new RegExp(`${VALUE}|[<>]`, 'g');
// A value ends at the quote before the next attribute, so quotes inside a title survive.
const ATTRIBUTE_START = new RegExp(String.raw`(?:^|[\s"'])(${NAME})\s*=\s*(?:(["'])|([^\s"']+))`, 'g');
const VALUE_END = {
  '"': new RegExp(String.raw`"(?=\s*${NAME}\s*=\s*["']|\s+${NAME}=|\s*$)`, 'g'),
  "'": new RegExp(String.raw`'(?=\s*${NAME}\s*=\s*["']|\s+${NAME}=|\s*$)`, 'g'),
};
const RESERVED = /^(?:__proto__|constructor|prototype)$/i;

function repairAttributes(source) {
  let repaired = '';
  ATTRIBUTE_START.lastIndex = 0;
  for (let match; (match = ATTRIBUTE_START.exec(source));) {
    let value = match[3];
    if (match[2]) {
      const valueEnd = VALUE_END[match[2]];
      valueEnd.lastIndex = ATTRIBUTE_START.lastIndex;
      const end = valueEnd.exec(source)?.index ?? source.length;
      value = source.slice(ATTRIBUTE_START.lastIndex, end);
      ATTRIBUTE_START.lastIndex = end;
    }
    if (!RESERVED.test(match[1]))
      repaired += ` ${match[1]}="${value.replace(/"/g, '&quot;').replace(/</g, '&lt;')}"`;
  }
  return repaired;
}

function readTag(source, at) {
  TAG.lastIndex = at;
  const start = TAG.exec(source);
  if (!start) return null;
  TAG_PART.lastIndex = TAG.lastIndex;
  let part;
  do part = TAG_PART.exec(source);
  while (part && part[0].length > 1);
  if (part?.[0] !== '>') return null;
  const isEmpty = source[part.index - 1] === '/';
  const attributes = source.slice(TAG.lastIndex, part.index - (isEmpty ? 1 : 0));
  return { name: start[2], isEnd: start[1] === '/', isEmpty, attributes, end: part.index + 1 };
}

const isEndTagAt = (source, at) => /^ *<\//.test(source.slice(at, at + 20));

/**
 * Rewrites ill-formed XML so that it parses: a stray < becomes text, attributes are requoted, and
 * tags are balanced. Returns null if the root never ends.
 */
export function repairXml(source, { nameOf, isRecord, isAlwaysEmpty }) {
  const open = [];
  const openCounts = new Map();
  const sectionEnd = createSectionFinder(source);
  let repaired = '';
  let position = 0;

  const closeThrough = (name) => {
    for (let closed; closed?.name !== name;) {
      closed = open.pop();
      openCounts.set(closed.name, openCounts.get(closed.name) - 1);
      repaired += `</${closed.written}>`;
    }
  };

  for (let at; (at = source.indexOf('<', position)) >= 0;) {
    const end = sectionEnd(at);
    const tag = end ? null : readTag(source, at);
    repaired += source.slice(position, end || at) + (end || tag ? '' : '&lt;');
    position = end || (tag?.end ?? at + 1);
    if (!tag || RESERVED.test(tag.name)) continue;

    const name = nameOf(tag.name);
    if (tag.isEnd && openCounts.get(name) > 0) closeThrough(name);
    else if (!tag.isEnd) {
      if (isRecord(name) && openCounts.get(name) > 0) closeThrough(name);
      const isEmpty = tag.isEmpty || (isAlwaysEmpty?.(name, tag.attributes) && !isEndTagAt(source, position));
      repaired += `<${tag.name}${repairAttributes(tag.attributes)}${isEmpty ? '/' : ''}>`;
      if (!isEmpty) {
        open.push({ name, written: tag.name });
        openCounts.set(name, (openCounts.get(name) ?? 0) + 1);
      }
    }
    if (repaired && open.length === 0) return repaired;
  }
  return null;
}
