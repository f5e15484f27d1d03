import { XMLParser } from 'fast-xml-parser';
import { decodeEntities } from '../text/decodeEntities.js';
import { prefixFor } from './namespaces.js';
import { ASIDE_MARK } from './setTextAside.js';

/** How many elements may be around another. */
export const DEEPEST = 100;
const NO_ATTRIBUTES = Object.freeze({});
const NO_CHILDREN = Object.freeze([]);
// Only the fields that are used get decoded. This spares the parser building its tables for each feed.
const NO_DECODING = { reset() {}, setXmlVersion() {}, addInputEntities() {} };

const newElement = (name) => ({ name, attributes: NO_ATTRIBUTES, children: NO_CHILDREN, source: '' });

function addChild(parent, name, written) {
  const element = newElement(name);
  for (const key in written) {
    if (element.attributes === NO_ATTRIBUTES) element.attributes = {};
    element.attributes[key.toLowerCase()] = decodeEntities(written[key]).trim();
  }
  const { xmlns } = element.attributes;
  if (xmlns && !name.includes(':')) element.name = (prefixFor(xmlns) ?? '') + name;
  if (parent.children === NO_CHILDREN) parent.children = [element];
  else parent.children.push(element);
  return element;
}

function putTextBack(element, texts) {
  if (element.source[0] === ASIDE_MARK) element.source = texts[parseInt(element.source.slice(1), 10)] ?? '';
  for (let index = 0; index < element.children.length; index++) putTextBack(element.children[index], texts);
  return element;
}

// The document being parsed: its namer, and the open element at each depth.
let current = null;

// The hooks build our elements as the parser goes, and tell it to keep none of its own, which cost more.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: DEEPEST,
  entityDecoder: NO_DECODING,
  updateTag(name, path, attributes) {
    const depth = path.getDepth();
    current.open[depth] = addChild(current.open[depth - 1], current.nameOf(name), attributes);
    return false;
  },
  tagValueProcessor(_, text, path) {
    current.open[path.getDepth()].source += text;
    return '';
  },
});

/** The root of well-formed XML whose `texts` were set aside. Throws if it is too deep or has no root. */
export function parseElements(source, texts, nameOf) {
  const document = newElement('');
  current = { nameOf, open: [document] };
  try {
    parser.parse(source);
    return putTextBack(document.children[0], texts);
  } finally {
    current = null;
  }
}
