const UNEVEN_SPACE = /[ \t\n\r\xa0]{2,}|[\t\n\r\xa0]/g;

/** Makes each run of spaces and line breaks a single space. */
export function collapseSpace(text) {
  return text.replace(UNEVEN_SPACE, ' ');
}
