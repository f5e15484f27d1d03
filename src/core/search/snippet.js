import { UNSPACED } from '../posts/readingTime.js';
import { fold, isUnspaced, typedWords } from './searchWords.js';

const BEFORE = 36;
const LENGTH = 200;
const WORDS = new RegExp(`[${UNSPACED}]+|(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])+`, 'gu');

function* matchesIn(text, wanted) {
  for (const { 0: word, index } of text.matchAll(WORDS)) {
    const folded = fold(word);
    if (isUnspaced(folded)) {
      const found = wanted.map((typed) => [folded.indexOf(typed), typed.length]).filter(([at]) => at >= 0);
      for (const [at, length] of found.sort(([a], [b]) => a - b)) yield [index + at, index + at + length];
    } else if (wanted.some((typed) => (typed.length > 1 ? folded.startsWith(typed) : folded === typed))) {
      yield [index, index + word.length];
    }
  }
}

/** Splits text into `{ text, marked }` pieces, marking what the search matched. */
export function markMatches(text, search) {
  const pieces = [];
  let done = 0;
  for (const [start, end] of matchesIn(text, typedWords(search))) {
    if (start < done) continue;
    pieces.push(
      { text: text.slice(done, start), marked: false },
      { text: text.slice(start, end), marked: true },
    );
    done = end;
  }
  return [...pieces, { text: text.slice(done), marked: false }].filter((piece) => piece.text);
}

/** The stretch of a text around the search's first match, or its start if only the title matched. */
export function snippetOf(text, search) {
  const [first] = matchesIn(text, typedWords(search)).next().value ?? [0];
  if (first <= BEFORE) return text.slice(0, LENGTH);
  const space = text.indexOf(' ', first - BEFORE);
  const start = space >= 0 && space < first ? space + 1 : first - BEFORE / 3;
  return `…${text.slice(start, start + LENGTH)}`;
}
