import escape from 'lodash/escape.js';

/** Makes text safe between tags and inside quoted attributes, in HTML and XML. */
export const escapeHtml = escape;

/** Plain text as paragraphs: a blank line starts a new one, and a single line break is kept. */
export function textToHtml(text) {
  return String(text ?? '')
    .replace(/\r\n?/g, '\n')
    .split(/\n[^\S\n]*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
    .map((paragraph) => `<p>${escapeHtml(paragraph).replace(/\n/g, '<br>')}</p>`)
    .join('');
}
