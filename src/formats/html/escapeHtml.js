const SPECIAL = /[&<>"']/g;
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const escapeOne = (character) => ESCAPES[character];

/** Makes text safe between tags and inside quoted attributes, in HTML and XML. */
export function escapeHtml(text) {
  return String(text ?? '').replace(SPECIAL, escapeOne);
}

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
