// Well under any engine's limit. Android cannot pause mid-utterance, so this is also how far a pause steps back.
const COMFORTABLE_LENGTH = 300;
const BREAKS = [/[.!?…]["'”’)\]]*\s|[。！？؟।\n]/g, /[,;:—]\s|[、，；：،]/g, /\s/g];

/** Cuts a paragraph into utterances shorter than `limit`: at sentences, else clauses, else words, else anywhere. */
export function speechPieces(text, limit) {
  const longest = Math.min(limit - 1, COMFORTABLE_LENGTH);
  const pieces = [];
  for (let start = 0; start < text.length;) {
    const ahead = text.slice(start, start + longest);
    const length = start + longest >= text.length ? ahead.length : lastBreakIn(ahead);
    pieces.push(ahead.slice(0, length).trim());
    start += length;
  }
  return pieces.filter(Boolean);
}

function lastBreakIn(text) {
  for (const pattern of BREAKS) {
    const last = [...text.matchAll(pattern)].pop();
    if (last) return last.index + last[0].length;
  }
  return /[\ud800-\udbff]$/.test(text) ? text.length - 1 : text.length;
}
