import { UserError } from '../UserError.js';

const LONGEST_PROLOG = 65536;
const MOST_EXPANSION = 1024 * 1024;
const COMMENT_OR_TAG = /<!--|<((?:[\w.-]+:)?([a-z][\w.-]*))(?=[\s/>]|$)/gi;
const ENTITY_DECLARATION = /<!ENTITY\s+([\w.-]+)\s+(?:"([^"]*)"|'([^']*)')/g;
const ENTITY = /&([\w.-]+);/g;

/** Expands a DOCTYPE's own plain entities. External ones are never read, and nested ones are refused. */
function expandEntities(prolog, body) {
  if (!prolog.includes('<!ENTITY')) return body;
  const values = new Map(
    [...prolog.matchAll(ENTITY_DECLARATION)].map((match) => [match[1], match[2] ?? match[3]]),
  );
  for (const builtIn of ['amp', 'lt', 'gt', 'quot', 'apos']) values.delete(builtIn);
  const refuse = () => {
    throw new UserError('This file defines entities that expand too far to be read safely.', {
      code: 'too-complex',
    });
  };
  for (const value of values.values()) {
    if ([...value.matchAll(ENTITY)].some((match) => values.has(match[1]))) refuse();
  }
  // Not `replace`, which finds every reference before it reports the first.
  let growth = 0;
  let expanded = '';
  let copied = 0;
  for (const { 0: reference, 1: name, index } of body.matchAll(ENTITY)) {
    const value = values.get(name);
    if (value === undefined) continue;
    growth += Math.max(1, value.length - reference.length);
    if (growth > MOST_EXPANSION) refuse();
    expanded += body.slice(copied, index) + value;
    copied = index + reference.length;
  }
  return expanded + body.slice(copied);
}

/**
 * Finds the root element among what servers print around it: blank lines, PHP warnings, adverts.
 * Returns `{ name, source }`, where `source` is null if the root never ends; or null if there is no such root.
 */
export function findRoot(text, rootNames) {
  const start = text.slice(0, LONGEST_PROLOG);
  let isInPage = false;
  COMMENT_OR_TAG.lastIndex = 0;
  for (let match; (match = COMMENT_OR_TAG.exec(start));) {
    const localName = match[2]?.toLowerCase();
    if (!localName) {
      const commentEnd = start.indexOf('-->', match.index);
      if (commentEnd < 0) return null;
      COMMENT_OR_TAG.lastIndex = commentEnd;
    } else if (localName === 'html' || localName === 'body') isInPage = true;
    else if (!rootNames.includes(localName)) {
      // A bare <html><body> can be a proxy's wrapping; with anything else in it, this is a web page.
      if (isInPage || localName === 'head') return null;
    } else {
      const endTag = text.lastIndexOf(`</${match[1]}`);
      const end = endTag > match.index ? text.indexOf('>', endTag) : -1;
      const source = end < 0 ? null : text.slice(match.index, end + 1);
      return { name: localName, source: source && expandEntities(start.slice(0, match.index), source) };
    }
  }
  return null;
}
