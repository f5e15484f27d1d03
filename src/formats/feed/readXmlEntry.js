import { parseDate } from '../dates.js';
import { child, childrenNamed, textOf } from '../xml/readXml.js';
import { createEntry } from './entryRules.js';
import { address, addressOfGuid, baseOf, linksOf, linkWithRel, pageLink } from './links.js';
import { mediaField, readMedia } from './media.js';
import { readAuthors } from './people.js';
import { bodyOf, lineOf } from './prose.js';

const FULL_FIELDS = [
  'content:encoded',
  'content',
  'xhtml:body',
  'body',
  'fulltext',
  'full-text',
  'yandex:full-text',
];
const SUMMARY_FIELDS = ['description', 'summary', 'dc:description', 'itunes:summary', 'itunes:subtitle'];
const DATE_FIELDS = [
  'published',
  'pubdate',
  'issued',
  'dc:date',
  'dc:issued',
  'dc:created',
  'created',
  'updated',
  'modified',
  'dc:modified',
  'date',
];
const AUTHOR_FIELDS = ['dc:creator', 'author', 'itunes:author'];

function readDate(item) {
  for (const field of DATE_FIELDS) {
    const element = child(item, field);
    const date = element ? parseDate(textOf(element)) : null;
    if (date !== null) return date;
  }
  return null;
}

function firstBody(item, fields, isAtom) {
  for (const field of fields) {
    const element = child(item, field);
    const rawHtml = bodyOf(element, isAtom && (field === 'content' || field === 'summary'));
    if (rawHtml) return { element, rawHtml };
  }
  return null;
}

/** One RSS item or Atom entry. `feed` holds what it inherits: base, author, language. */
export function readXmlEntry(item, feed) {
  const base = baseOf(item, feed.base);
  const links = linksOf(item, base);
  const guid = textOf(child(item, 'guid') ?? child(item, 'id')) || item.attributes['rdf:about'] || null;
  const url = pageLink(links) ?? addressOfGuid(guid);
  const full = firstBody(item, FULL_FIELDS, feed.isAtom);
  const body = full ?? firstBody(item, SUMMARY_FIELDS, feed.isAtom);
  const { enclosures, imageUrl } = readMedia(item, links, base);
  // Without an xml:base, a post's relative addresses are those of its page, not of the feed.
  const hasOwnBase = feed.hasBase || 'xml:base' in item.attributes || body?.element.attributes['xml:base'];
  const pageUrl = address(textOf(child(item, 'feedburner:origlink'))) ?? url;

  const found = {
    guid,
    url,
    title: lineOf(child(item, 'title')) || lineOf(child(item, 'dc:title') ?? child(item, 'itunes:title')),
    byline: readAuthors(item, AUTHOR_FIELDS),
    publishedAt: readDate(item),
    rawHtml: body?.rawHtml ?? bodyOf(mediaField(item, 'media:description'), true),
    hasFullField: Boolean(full),
    baseUrl: hasOwnBase ? baseOf(body?.element, base) : (pageUrl ?? feed.siteUrl ?? base),
    imageUrl,
    enclosures,
    videoId: /^[\w-]{11}$/.exec(textOf(child(item, 'yt:videoid')))?.[0],
    inReplyTo: childrenNamed(item, 'thr:in-reply-to').map(
      ({ attributes }) => address(attributes.href, base) ?? address(attributes.ref),
    ),
    externalUrl: linkWithRel(links, 'related'),
    language:
      body?.element.attributes['xml:lang'] ||
      item.attributes['xml:lang'] ||
      textOf(child(item, 'dc:language')),
  };
  return createEntry(found, feed);
}
