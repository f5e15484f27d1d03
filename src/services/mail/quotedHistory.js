const QUOTED = /^\s{0,3}>/;
const SIGNATURE = /^(-- ?$|Sent (from|with) )/;
const DIVIDER = /^\s{0,3}(-{2,20} ?[^-]{2,40} ?-{2,20}|_{10,200})\s*$/;
const HEADER_LINE = /^\*?[^\s:：]{1,12}( [^\s:：]{1,3})? ?[:：]\*? ?\S/;
const isBlank = (line) => line.trim() === '';

/** Outlook and its like quote by copying the earlier mail's headers, in the writer's language. */
function copiedHeadersStart(lines) {
  const start = lines.findIndex((line, index) => {
    const block = lines.slice(index, index + 4);
    const looksLikeHeaders = block.length === 4 && block.every((row) => HEADER_LINE.test(row));
    return looksLikeHeaders && block.some((row) => row.includes('@'));
  });
  if (start < 0) return lines.length;
  const above = lines.slice(0, start).findLastIndex((line) => !isBlank(line));
  return DIVIDER.test(lines[above] ?? '') ? above : start;
}

/** Where the closing run of ">" lines starts. A quote that the writer answers below is not one. */
function closingQuoteStart(lines) {
  const last = lines.findLastIndex((line) => QUOTED.test(line));
  const next = lines.slice(last + 1).find((line) => !isBlank(line));
  if (last < 0 || (next !== undefined && !SIGNATURE.test(next))) return lines.length;
  const above = lines.slice(0, last).findLastIndex((line) => !isBlank(line) && !QUOTED.test(line));
  return attributionStart(lines, above) ?? above + 1;
}

/** "On 3 May, Ann wrote:" in any language, which may be wrapped over two lines. */
function attributionStart(lines, last) {
  if (!/[:：]\s*$/.test(lines[last] ?? '')) return null;
  const above = lines[last - 1] ?? '';
  const wrapped = /\d{4}/.test(above) && /\d:\d\d/.test(above) && !/\d{4}/.test(lines[last]);
  if (wrapped) return last - 1;
  return /\d|@|wrote/.test(lines[last]) ? last : null;
}

/** Splits a mail's text into what the writer said and the earlier mail that trails it. */
export function splitHistory(text) {
  const lines = text.split('\n');
  const start = closingQuoteStart(lines.slice(0, copiedHeadersStart(lines)));
  const said = lines.slice(0, start).join('\n').trim();
  return said ? { said, history: lines.slice(start).join('\n').trim() } : { said: text.trim(), history: '' };
}

export const quoted = (passage) =>
  passage
    .trim()
    .split(/\r?\n/)
    .map((line) => `> ${line}`.trimEnd())
    .join('\n');

/** A text as runs of `{ isQuote, text }`, with one level of ">" taken off the quotes. */
export function quoteRuns(text) {
  const runs = [];
  for (const line of text.split('\n')) {
    const isQuote = QUOTED.test(line);
    if (runs.at(-1)?.isQuote !== isQuote) runs.push({ isQuote, lines: [] });
    runs.at(-1).lines.push(line.replace(/^\s{0,3}> ?/, ''));
  }
  return runs
    .map(({ isQuote, lines }) => ({ isQuote, text: lines.join('\n').trim() }))
    .filter((run) => run.text);
}
