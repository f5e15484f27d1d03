import { addressKey } from '../../formats/address.js';
import { cleanHtml } from '../../formats/html/cleanHtml.js';
import { readingMinutes } from './readingTime.js';

const EXCERPT_LENGTH = 280;

export function excerptOf(text) {
  const start = text
    .slice(0, 2 * EXCERPT_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
  if (start.length <= EXCERPT_LENGTH) return start;
  return `${start.slice(0, EXCERPT_LENGTH).replace(/ \S{0,20}$|[\uD800-\uDBFF]$/, '')}…`;
}

/** A draft as it will be stored, with what cleaning found: `text`, `links`, `likeOf` and `inReplyTo`. */
export function preparePost(draft, now) {
  const baseUrl = draft.baseUrl ?? draft.url;
  const cleaned = cleanHtml(draft.rawHtml ?? '', { baseUrl });
  const article = draft.articleHtml ? cleanHtml(draft.articleHtml, { baseUrl }) : null;
  const firstSeenAt = draft.firstSeenAt ?? now;
  // A post dated in the future would otherwise stay on top until then.
  const undated = draft.keepDate || !(draft.publishedAt <= now) || draft.publishedAt === null;
  const extra = cleaned.mailto ? { ...draft.extra, mailto: cleaned.mailto } : draft.extra;
  return {
    ...draft,
    title: draft.title ?? '',
    urlKey: draft.urlKey ?? (draft.url ? addressKey(draft.url) : null),
    html: cleaned.html,
    articleHtml: article?.html,
    text: article ? `${cleaned.text}\n${article.text}` : cleaned.text,
    links: draft.extra?.externalUrl ? [draft.extra.externalUrl, ...cleaned.links] : cleaned.links,
    likeOf: cleaned.likeOf,
    inReplyTo: draft.extra?.inReplyTo ? [...draft.extra.inReplyTo, ...cleaned.inReplyTo] : cleaned.inReplyTo,
    excerpt: excerptOf(cleaned.text || (article?.text ?? '')),
    minutes: readingMinutes(article?.text ?? cleaned.text),
    imageUrl: draft.imageUrl ?? cleaned.imageUrl ?? article?.imageUrl,
    paywalled: Boolean(draft.paywalled),
    summaryOnly: Boolean(draft.summaryOnly),
    publishedAt: undated ? firstSeenAt : draft.publishedAt,
    firstSeenAt,
    undated,
    extra: extra && Object.keys(extra).length > 0 ? extra : null,
  };
}
