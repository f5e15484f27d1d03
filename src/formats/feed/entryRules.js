// What is worked out the same way for an entry of any format.
import { youTubeId } from '../html/embeds.js';
import { isPlayable } from './media.js';

const TRAILS_OFF =
  /(?:…|\.\.\.|&hellip;|&#8230;)[\])\s]{0,4}$|(?:read (?:more|on|the (?:rest|full))|continue reading|weiterlesen|lire la suite|leer más)[^.]{0,120}$/i;
const LONGEST_TEASER = 600;

/** Whether the site probably holds more of the post than the feed does. */
function isTeaser({ rawHtml, title, videoId, enclosures }, hasFullField) {
  if (videoId || enclosures.some(isPlayable)) return false;
  if (!rawHtml || (!hasFullField && title && rawHtml.length < LONGEST_TEASER)) return true;
  if (rawHtml.length > LONGEST_TEASER * 3) return false;
  const ending = rawHtml.slice(-LONGEST_TEASER).replace(/<[^<>]*>/g, '');
  return TRAILS_OFF.test(ending.trim().slice(-160));
}

/** Fills in what an entry inherits from its feed, and what follows from its other fields. */
export function completeEntry(entry, feed, hasFullField) {
  // A guest's post is not answered at the site owner's address.
  if (!entry.author || entry.author === feed.author) {
    entry.author = feed.author;
    entry.authorEmail ??= feed.authorEmail;
  }
  entry.language ||= feed.language;
  entry.videoId ??= youTubeId(entry.url);
  entry.summaryOnly = isTeaser(entry, hasFullField);
  return entry;
}
