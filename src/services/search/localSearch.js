import deburr from 'lodash/deburr.js';
import { LANGUAGE_NAMES } from '../../data/languages.js';
import { hostOf } from '../../formats/address.js';

const FILLER = new Set(['a', 'about', 'and', 'blog', 'blogs', 'of', 'on', 'site', 'sites', 'the']);

const FIELDS = [
  [3, (site) => `${site.topics.join(' ')} ${LANGUAGE_NAMES[site.language] ?? ''}`],
  [2, (site) => site.title],
  [1, (site) => hostOf(site.url ?? site.feedUrl)],
];

const wordsIn = (text) =>
  deburr(text.normalize('NFKC'))
    .toLowerCase()
    .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

// A short Latin word counts only at the start of a word, or "art" would find every Martin.
const isInside = (wanted) => wanted.length > 4 || /[^a-z\d]/.test(wanted);
const holds = (words, wanted) =>
  words.some((word) => (isInside(wanted) ? word.includes(wanted) : word.startsWith(wanted)));

/** A SearchSource over sites that are known already, `{ title, url, feedUrl, topics }`. It makes no request. */
export function createLocalSearch(sites) {
  return {
    async query(text) {
      const typed = wordsIn(text.replace(/^\s*https?:\/\/(www\.)?/i, ''));
      const telling = typed.filter((word) => !FILLER.has(word));
      const wanted = telling.length > 0 ? telling : typed;

      function scoreOf(site) {
        const fields = FIELDS.map(([weight, of]) => ({ weight, words: wordsIn(of(site)) }));
        const weights = wanted.map((word) => fields.find(({ words }) => holds(words, word))?.weight ?? 0);
        return weights.includes(0) ? 0 : weights.reduce((sum, weight) => sum + weight, 0);
      }

      return sites
        .map((site) => ({ site, score: scoreOf(site) }))
        .filter(({ score }) => score > 0)
        .sort((a, b) => b.score - a.score)
        .map(({ site }) => site);
    },
  };
}
