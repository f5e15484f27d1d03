const UNEVEN_SPACE = /\s\s+|[^\S ]/g;

/** One line, with a single space between words. */
export function collapseSpace(text) {
  return text.replace(UNEVEN_SPACE, ' ').trim();
}
