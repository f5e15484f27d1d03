import { BLOCK_TAGS } from './blockTags.js';
import { visibleText } from './visibleText.js';

const TAG_OR_TEXT = /<(\/?)(\w+)([^<>]*)>|[^<]+/g;
const GAPS = ['', ' ', '\n', '\n\n'];
const STYLES = { b: 'bold', strong: 'bold', i: 'italic', em: 'italic', blockquote: 'italic', code: 'code' };

/** HTML that cleanHtml wrote, as runs of `{ text, href, bold, italic, code }` with line breaks between blocks. */
export function textRuns(cleanedHtml) {
  const runs = [];
  const depth = { bold: 0, italic: 0, code: 0 };
  let href = null;
  let gap = '';
  const widenGap = (to) => (gap = GAPS[Math.max(GAPS.indexOf(gap), GAPS.indexOf(to))]);

  for (const [token, closes, tag, attributes] of cleanedHtml.matchAll(TAG_OR_TEXT)) {
    if (tag === 'a') href = closes ? null : visibleText(/ href="([^"#][^"]*)"/.exec(attributes)?.[1]) || null;
    else if (tag === 'br') gap = gap.includes('\n') ? '\n\n' : '\n';
    else if (tag) {
      if (Object.hasOwn(STYLES, tag)) depth[STYLES[tag]] += closes ? -1 : 1;
      if (BLOCK_TAGS.includes(tag)) widenGap(tag === 'li' ? '\n' : '\n\n');
    } else {
      const text = visibleText(token);
      if (/^\s/.test(token)) widenGap(' ');
      if (!text) continue;
      if (gap && runs.length) runs.push({ text: gap });
      runs.push({ text, href, bold: depth.bold > 0, italic: depth.italic > 0, code: depth.code > 0 });
      gap = /\s$/.test(token) ? ' ' : '';
    }
  }
  return runs;
}
