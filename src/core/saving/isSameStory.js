import { UNSPACED } from '../posts/readingTime.js';

const TERM = new RegExp(`[${UNSPACED}]{2}|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}]){4,}`, 'gu');
const SAMPLE_LENGTH = 2000;
const FEWEST_TERMS = 6;

/** The share of the text's words, or character pairs where there are no spaces, that are in `other`. */
function overlap(text, other) {
  const terms = [...new Set(text.slice(0, SAMPLE_LENGTH).toLowerCase().match(TERM))];
  const haystack = other.toLowerCase();
  return {
    terms: terms.length,
    share: terms.filter((term) => haystack.includes(term)).length / (terms.length || 1),
  };
}

/** Whether an extracted article is the post that `title` and `text` are known of, and no poorer a copy. */
export function isSameStory(article, { title, text }) {
  if (article.text.length < text.length * 0.6) return false;
  const byText = overlap(text, article.text);
  if (byText.terms >= FEWEST_TERMS && byText.share >= 0.75) return true;
  const byTitle = overlap(title, `${article.title} ${article.text.slice(0, 300)}`);
  const titleAgrees = byTitle.terms === 0 || byTitle.share >= 0.6;
  if (byText.terms < FEWEST_TERMS) return titleAgrees;
  // A summary written for the feed shares its subject with the article, if not its sentences.
  return titleAgrees && (byText.share >= 0.25 || overlap(text, article.description).share >= 0.75);
}
