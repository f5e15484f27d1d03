import { decodeHTMLStrict, decodeXML } from 'entities/decode';

// Names that only HTML has, and numbers that may be 128 to 159, which HTML reads as Windows-1252.
const BEYOND_XML = /&(?![lg]t;|amp;|quot;|#(?!0|1[2-5]\d;|[xX][089]))/;

/** Feeds use HTML's entities without declaring them. A bare & is left as it is. */
export function decodeEntities(text) {
  if (!text.includes('&')) return text;
  // An escaped post has an entity every few words, and XML's decoder is twice as fast.
  return BEYOND_XML.test(text) ? decodeHTMLStrict(text) : decodeXML(text);
}
