import { DomUtils } from 'htmlparser2';
import { elementsIn } from './pageTree.js';

function jsonLdNodes(script) {
  const nodes = [];
  try {
    JSON.parse(
      DomUtils.textContent(script).replace(/^\s*(\/\/)?<!\[CDATA\[|(\/\/)?\]\]>\s*$/g, ''),
      (_, value) => {
        if (value && typeof value === 'object' && !Array.isArray(value)) nodes.push(value);
        return value;
      },
    );
  } catch {
    return [];
  }
  return nodes;
}

/** What a page says of itself: `meta` by lower-case name, every `jsonLd` object, and all its `elements`. */
export function pageFacts(page) {
  const elements = elementsIn(page, () => true);
  const meta = new Map();
  const jsonLd = [];
  for (const element of elements) {
    const { property, name, itemprop, content, type } = element.attribs;
    if (element.name === 'script' && type === 'application/ld+json') jsonLd.push(jsonLdNodes(element));
    if (element.name !== 'meta' || !content?.trim()) continue;
    for (const key of [property, name, itemprop, element.attribs['http-equiv']]) {
      if (key && !meta.has(key.toLowerCase())) meta.set(key.toLowerCase(), content.trim());
    }
  }
  return { meta, jsonLd: jsonLd.flat(), elements };
}

export const hasToken = (list, token) => Boolean(list?.includes(token)) && list.split(/\s+/).includes(token);
