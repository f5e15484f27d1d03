/** One line, with a single space between words and none at the ends. */
export function collapseSpace(text) {
  return text.replace(/\s+/g, ' ').trim();
}
