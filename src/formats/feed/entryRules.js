// What is worked out the same way for an entry of any format.
import { youTubeId } from '../html/embeds.js';
import { isImage, isPlayable } from './media.js';

const TRAILS_OFF =
  /(?:…|\.\.\.|&hellip;|&#8230;)[\])\s]{0,4}$|(?:read (?:more|on|the (?:rest|full))|continue reading|weiterlesen|lire la suite|leer más)[^.]{0,120}$/i;
const LONGEST_TEASER = 600;

/** Whether the site probably holds more of the post than the feed does. */
function isTeaser({ rawHtml, title, enclosures, hasFullField }) {
  if (enclosures.some(isPlayable)) return false;
  if (!rawHtml || (!hasFullField && title && rawHtml.length < LONGEST_TEASER)) return true;
  if (rawHtml.length > LONGEST_TEASER * 3) return false;
  const ending = rawHtml.slice(-LONGEST_TEASER).replace(/<[^<>]*>/g, '');
  return TRAILS_OFF.test(ending.trim().slice(-160));
}

/**
 * An entry, from what its format's reader found, what it inherits from its feed, and what follows from those.
 * `found.byline` is `{ author, authorEmail }`, and `found.hasFullField` says that the body is not a summary field's.
 */
export function createEntry(found, feed) {
  const { url, byline, enclosures } = found;
  // A guest's post is not answered at the site owner's address.
  const isGuest = byline.author && byline.author !== feed.author;
  const videoId = found.videoId ?? youTubeId(url);
  return {
    guid: found.guid,
    url,
    title: found.title,
    author: isGuest ? byline.author : feed.author,
    authorEmail: byline.authorEmail ?? (isGuest ? null : feed.authorEmail),
    publishedAt: found.publishedAt,
    rawHtml: found.rawHtml,
    baseUrl: found.baseUrl ?? null,
    summaryOnly: !videoId && isTeaser(found),
    imageUrl: found.imageUrl ?? enclosures.find(isImage)?.url ?? null,
    enclosures,
    videoId,
    inReplyTo: found.inReplyTo.filter(Boolean),
    externalUrl: found.externalUrl,
    language: found.language || feed.language,
  };
}
