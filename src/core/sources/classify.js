import { hostOf } from '../../formats/address.js';

// Sites where writers get a path, not a domain. A writer's own subdomain on any of them is personal.
// prettier-ignore
const SHARED_SITES = new Set(['medium.com', 'dev.to', 'youtube.com', 'vimeo.com', 'reddit.com', 'github.com',
  'gitlab.com', 'linkedin.com', 'patreon.com', 'soundcloud.com', 'flickr.com', 'substack.com', 'wordpress.com']);

const LARGE_MEDIA =
  `aljazeera apnews arstechnica axios bbc bloomberg businessinsider buzzfeed cbc cbsnews cnbc cnet
  cnn dailymail economist elpais engadget espn fastcompany forbes fortune foxnews ft gizmodo huffpost independent
  latimes lemonde mashable msn nature nbcnews newscientist newyorker npr nypost nytimes pcmag politico qz recode
  reuters scientificamerican slate spiegel techcrunch telegraph theatlantic theguardian theregister thestar thetimes
  theverge time usatoday vanityfair venturebeat vice vox washingtonpost wired wsj yahoo zdnet zeit`.split(
    /\s+/,
  );
const MEDIA_DOMAIN = new RegExp(`(^|\\.)(${LARGE_MEDIA.join('|')})\\.(com?\\.[a-z]{2}|[a-z]{2,3})$`);
const INSTITUTION_DOMAIN = /\.(gov|mil|int)(\.[a-z]{2})?$|^(news|press|newsroom|status|engineering)\./;
const GROUP_WORDS =
  `staff team editor editors editorial newsroom newsdesk redaktion inc ltd llc gmbh foundation
  group online radio presents media magazine news`.split(/\s+/);
const GROUP_NAME = new RegExp(`\\b(${GROUP_WORDS.join('|')})\\b|\\bS\\.A\\.|[,;].*[,;]`, 'i');
// These hosts and tools name no author unless told to, and it is mostly individuals who use them.
const WRITER_SUBDOMAIN =
  /\.(git(hub|lab)\.io|micro\.blog|bearblog\.dev|neocities\.org|(blogspot|tumblr)\.com)$/;
const ONE_WRITER_TOOL = /^(hugo|jekyll|hexo|zola|pelican|eleventy)/i;

export const isLargeMedia = (url) => MEDIA_DOMAIN.test(hostOf(url));

function isPersonalDomain(url) {
  const host = hostOf(url);
  return !SHARED_SITES.has(host) && !isLargeMedia(url) && !INSTITUTION_DOMAIN.test(host);
}

/** The name under which all of a feed is written, or null if it has several or none. */
export function soleAuthor(feed) {
  const names = feed.entries.map((entry) => entry.author).filter(Boolean);
  if (new Set(names.map((name) => name.toLowerCase())).size > 1) return null;
  return names[0] ?? (feed.author || null);
}

export function kindOf(feed, feedUrl) {
  const site = feed.siteUrl ?? feedUrl;
  const author = soleAuthor(feed);
  const isUnsigned = !author && !feed.entries.some((entry) => entry.author);
  const looksLikeOneWriter = ONE_WRITER_TOOL.test(feed.generator) || WRITER_SUBDOMAIN.test(hostOf(site));
  const hasOneWriter = isUnsigned ? looksLikeOneWriter : author && !GROUP_NAME.test(author);
  return hasOneWriter && isPersonalDomain(site) ? 'person' : 'media';
}

export function typeOf({ entries, format }) {
  const carries = (entry, media) => entry.enclosures.some((enclosure) => enclosure.type?.startsWith(media));
  const mostly = (test) => entries.filter(test).length > entries.length / 2;
  if (mostly((entry) => entry.videoId || carries(entry, 'video/'))) return 'video';
  return mostly((entry) => carries(entry, 'audio/')) ? 'podcast' : format;
}
