import { escapeHtml } from '../../formats/html/escapeHtml.js';

const MOST_LINES_SHOWN = 200;
const RANDOM_TOKEN = /\b[\w+/=-]{16,}/g;
const looksRandom = (word) => (word.match(/\d[a-z]|[a-z]\d/gi)?.length ?? 0) >= 3;

/** A line as it is compared: a request id or session token printed in it makes no difference. */
export const comparable = (line) => line.replace(RANDOM_TOKEN, (word) => (looksRandom(word) ? '' : word));

/** The lines that `other` lacks, counting repeats. */
function missingFrom(lines, other) {
  const counts = new Map();
  for (const line of other.map(comparable)) counts.set(line, (counts.get(line) ?? 0) + 1);
  return lines.filter((line) => {
    const key = comparable(line);
    const left = counts.get(key) ?? 0;
    counts.set(key, left - 1);
    return left <= 0;
  });
}

function section(heading, tag, lines) {
  if (lines.length === 0) return '';
  const shown = lines.slice(0, MOST_LINES_SHOWN).map((line) => `<p><${tag}>${escapeHtml(line)}</${tag}></p>`);
  const rest = lines.length > shown.length ? `<p>…and ${lines.length - shown.length} more.</p>` : '';
  return `<h2>${heading}</h2>${shown.join('')}${rest}`;
}

/** HTML that shows which lines of a page were added and which removed. */
export const describeChange = (before, after) =>
  section('Added', 'ins', missingFrom(after, before)) + section('Removed', 'del', missingFrom(before, after));
