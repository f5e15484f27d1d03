import { UNSPACED } from '../posts/readingTime.js';

const NON_ASCII = /[^\0-\x7F]+/g;
const ACCENTS = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u0640\u064B-\u065F\u0670\u00AD]/g;
const LOOKALIKES = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', ي: 'ی', ك: 'ک' };
const LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');
const NOT_WORD = /[^\p{L}\p{N}\p{M}]+/gu;
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'g');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`);

export const isUnspaced = (text) => STARTS_UNSPACED.test(text);

const foldRun = (run) =>
  run
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(LOOKALIKE, (letter) => LOOKALIKES[letter]);

/** Lower case, without accents. */
export const fold = (text) => text.replace(NON_ASCII, foldRun).toLowerCase();

// A script without spaces is indexed as overlapping pairs, so any stretch of it can be found.
const pairsOf = (run) => Array.from(run, (_, index) => run.slice(index, index + 2));

/** Text as the index takes it. SQLite splits it at ASCII punctuation and lowers its ASCII. */
export const indexedWords = (text) =>
  text.replace(NON_ASCII, (run) =>
    foldRun(run)
      .replace(NOT_WORD, ' ')
      .replace(UNSPACED_RUN, (unspaced) => ` ${pairsOf(unspaced).join(' ')} `),
  );

/** The words that were typed, folded, with each stretch of an unspaced script as one. */
export const typedWords = (text) =>
  fold(text).replace(NOT_WORD, ' ').replace(UNSPACED_RUN, ' $& ').split(' ').filter(Boolean);

/** What to ask the index for: `{ word, isPrefix }`. A lone letter would start too many words to be of use. */
export const queryWords = (text) =>
  typedWords(text).flatMap((word) => {
    if (!isUnspaced(word)) return { word, isPrefix: word.length > 1 };
    if (word.length === 1) return { word, isPrefix: true };
    return pairsOf(word)
      .slice(0, -1)
      .map((pair) => ({ word: pair, isPrefix: false }));
  });
