import { decodeHTML } from 'entities/decode';
import { escapeHtml, textToHtml } from '../html/escapeHtml.js';
import { decodeEntities } from '../text/decodeEntities.js';
import { percentDecoded } from '../text/percentDecoded.js';
import { plainLine } from '../text/plainLine.js';
import { joinSections } from '../xml/readXml.js';

const TAG = /<[a-z][\w:-]*(?:\s[^<>]*)?\/?>/i;
const CLEARLY_HTML = /<\/(?:p|a|div|li|em|strong|code|blockquote)>|<(?:br\s*\/?>|img\s)/i;
const STARTS_ESCAPED = /^\s*&lt;(?:!--|(?:p|div|a|img|h[1-6]|ul|table|figure|blockquote)(?:\s|&gt;))/i;

function unwrapText(text, isInline) {
  const isMarkup = isInline || (text.includes('<') && TAG.test(text) && !STARTS_ESCAPED.test(text));
  return isMarkup ? text : decodeEntities(text);
}

/** A prose element's content with XML's one layer of escaping removed. Tags written straight into it stay. */
function unwrap({ source, attributes }) {
  const digits = attributes.mode === 'base64' && source.replace(/[\s=]/g, '');
  if (digits && digits.length % 4 !== 1 && !/[^A-Za-z\d+/]/.test(digits))
    return percentDecoded(escape(atob(digits)));
  const isInline =
    attributes.type?.includes('xhtml') && attributes.mode !== 'escaped' && /^\s*<\w/.test(source);
  const content = joinSections(
    source.includes('\r') ? source.replace(/\r\n?/g, '\n') : source,
    (text) => unwrapText(text, isInline),
    isInline ? escapeHtml : undefined,
  );
  return (isInline ? content.replace(/<(\/?)[\w.-]+:(?=\w)/g, '<$1') : content).trim();
}

const isPlainType = ({ type }) => type === 'text' || type === 'plain' || type === 'text/plain';

/** A body with no tags was escaped twice, or is really text, whose line breaks are its only structure. */
export function asHtml(content) {
  if (TAG.test(content)) return content;
  if (STARTS_ESCAPED.test(content) && /&gt;$/.test(content)) return decodeEntities(content);
  return textToHtml(decodeHTML(content));
}

/** A body field as HTML. `isTextByDefault` is Atom's rule, which many feeds break by sending HTML anyway. */
export function bodyOf(element, isTextByDefault = false) {
  if (!element) return '';
  const content = unwrap(element);
  const { attributes } = element;
  if (isPlainType(attributes)) return textToHtml(content);
  const isText = isTextByDefault && !attributes.type && !CLEARLY_HTML.test(content);
  return isText ? textToHtml(decodeEntities(content)) : asHtml(content);
}

export const lineOf = (element) =>
  element ? plainLine(unwrap(element), !isPlainType(element.attributes)) : '';
