const LONGEST_WORD = 20;

/** The start of one line of text, cut at a space where there is one near. */
export function excerptOf(text, length) {
  if (text.length <= length) return text;
  const space = text.lastIndexOf(' ', length);
  const splitsPair = text.codePointAt(length - 1) > 0xffff;
  const start = text.slice(0, space >= length - LONGEST_WORD ? space : length - splitsPair);
  return `${start.replace(/[.,;:…]$/, '')}…`;
}
