import { BLOCK_TAGS } from './blockTags.js';

const BLOCK_TAG = new RegExp(`</?(?:${BLOCK_TAGS.join('|')})\\b[^<>]*>`, 'g');
const UNEVEN_SPACE = /[ \t\n\r\xa0]{2,}|[\t\n\r\xa0]/g;
const CHARACTERS = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

/** The words of HTML that cleanHtml or textToHtml wrote, on one line. It needs no parser, so it loads fast. */
export function visibleText(cleanedHtml) {
  return (cleanedHtml ?? '')
    .replace(BLOCK_TAG, ' ')
    .replace(/<[^<>]*>/g, '')
    .replace(/&(amp|lt|gt|quot|#39);/g, (_, name) => CHARACTERS[name])
    .replace(UNEVEN_SPACE, ' ')
    .trim();
}
