import { decodeEntities } from '../text/decodeEntities.js';
import { UserError } from '../UserError.js';
import { createNamer } from './namespaces.js';
import { parseElements } from './parseElements.js';
import { isWellNested, repairXml } from './repairXml.js';
import { createTextSetter } from './setTextAside.js';

const MOST_TAGS = 1_000_000;

/**
 * Makes a reader for one kind of document. It gives the root as `{ name, attributes, children, source }`,
 * with names in lower case under their usual prefixes, or null if the root never ends.
 *
 * - `textFields`: local names of elements whose content stays unparsed in `source`.
 * - `unread`: a pattern for names of common elements that are never used, and so need not be parsed.
 * - `repairs`: what repairXml should know of the format.
 * - `isWhole(root, source)`: whether everything was found. The parser is fast because it checks
 *   little, and misreads some ill-formed XML in silence; such a document is repaired and read again.
 */
export function createXmlReader({ textFields, unread, repairs, isWhole }) {
  const unreadLeaf = unread
    ? `|<(${unread})(?:\\s[^<>]*/>|(?:\\s[^<>]*)?>(?:<!\\[CDATA\\[)?[^<]*</\\1>)`
    : '';
  const filler = new RegExp(`>(?:\\s+(?=<)${unreadLeaf}){1,50}`, 'g');
  const setTextAside = createTextSetter(textFields, MOST_TAGS / 2);

  function readAsWritten(source, texts, nameOf) {
    if (!isWellNested(source)) return null;
    try {
      const root = parseElements(source, texts, nameOf);
      return isWhole(root, source) ? root : null;
    } catch {
      return null;
    }
  }

  function readRepaired(source, texts, nameOf) {
    const repaired = repairXml(source, nameOf, repairs);
    try {
      return repaired && parseElements(repaired, texts, nameOf);
    } catch (cause) {
      throw new UserError('This file is nested too deeply, or too damaged, to read.', {
        code: 'too-complex',
        cause,
      });
    }
  }

  return (source) => {
    const { outline, texts } = setTextAside(source);
    if (outline.length > MOST_TAGS && outline.split('<', MOST_TAGS + 1).length > MOST_TAGS) {
      throw new UserError('This file has more than a million tags, which is over the limit.', {
        code: 'too-complex',
      });
    }
    const nameOf = createNamer(outline);
    return readAsWritten(outline.replace(filler, '>'), texts, nameOf) ?? readRepaired(outline, texts, nameOf);
  };
}

export function child(element, name) {
  if (!element) return undefined;
  const { children } = element;
  for (let index = 0; index < children.length; index++)
    if (children[index].name === name) return children[index];
  return undefined;
}

export const childrenNamed = (element, name) => element?.children.filter((each) => each.name === name) ?? [];

/** Content with `onText` applied outside its CDATA sections, and `onSection` inside them. */
export function joinSections(source, onText, onSection = (section) => section) {
  let joined = '';
  let position = 0;
  for (let start; (start = source.indexOf('<![CDATA[', position)) >= 0;) {
    const end = source.indexOf(']]>', start);
    joined +=
      onText(source.slice(position, start)) + onSection(source.slice(start + 9, end < 0 ? undefined : end));
    position = end < 0 ? source.length : end + 3;
  }
  return joined + onText(source.slice(position));
}

const withoutComments = (text) => text.replace(/<!--[^<]*?-->/g, '');

/** An address, date or name. Entities are decoded even in CDATA, where feeds write them by mistake. */
export function textOf(element) {
  if (!element) return '';
  const { source } = element;
  return decodeEntities(source.includes('<') ? joinSections(source, withoutComments) : source).trim();
}
