import { addressKey, hostOf } from '../address.js';

const FEED_TYPE = /^(?:application|text)\/(?:x[.-])?(?:rss|atom|rdf|feed)(?:\+(?:xml|json))?$/;
const REGISTERED_TYPE = /^application\/(?:(?:rss|atom|rdf)\+xml|(?:feed\+)?json)$/;
const GENERAL_TYPE = /^(?:(?:application|text)\/(?:xml|json))?$/;
const FEED_PATH =
  /[/._-](?:feeds?|rss2?|atom)(?:\.(?:xml|json|php|aspx?))?\/?(?:\?|$)|\/(?:feeds?|rss|atom)\/[^?]*\.xml|\.(?:rss|atom|rdf)(?:\?|$)|\/index\.xml$|\/(?:rss|atom|feed)[\w.-]*\.xml|\/feeds\/(?:posts\/|videos\.xml)|[?&](?:feed|format|type)=(?:rss|atom)|\/\/feeds\d?\.feedburner\.com\/\w/i;
const FEED_WORDS = /\b(?:rss|atom|feed|xml)\b/i;
const NOT_A_FEED =
  /\/wp-json\/|rest_route=|oembed|sitemap|opensearch|xmlrpc|\.(?:html?|png|gif|jpe?g|svg|opml)(?:\?|$)|[?&/=]https?(?::|%3a)/i;
const NOT_FEED_HOST =
  /(?:^|\.)(?:wikipedia\.org|w3\.org|aboutfeeds\.com|linkedin\.com|facebook\.com)$|^validator\./;
const COMMENT_PATH = /[/=._-]comments?(?:[/._-]|feed|rss|\?|$)|withcomments=/i;
const COMMENT_TITLE =
  /comment(?:s|aires|arios|ários|i|aris)\b|\bcomment (?:feed|rss)|kommenta|komenta|reacties|комментари|коментар|コメント|评论|評論|留言|댓글|yorum|σχολί|דיון|תגובות|دیدگاه|التعليقات/i;
const PARTIAL_PATH = /\/(?:tags?|categor(?:y|ies)|author|label|topics?)\//i;
const LONGEST_FEED_ADDRESS = 1000;
const MOST_BODY_LINKS = 8;

/** Whether a <link> announces a feed. A general type, or none, counts only with a feed's address or title. */
export function isFeedTag({ rels, type, url, title }) {
  if (url.length > LONGEST_FEED_ADDRESS) return false;
  if (FEED_TYPE.test(type))
    return (
      rels.includes('alternate') ||
      (!type.includes('rdf') && !rels.includes('service.post') && !rels.includes('edit'))
    );
  if (rels.includes('feed') && !type.includes('html')) return true;
  if (!rels.includes('alternate') || !GENERAL_TYPE.test(type) || NOT_A_FEED.test(url)) return false;
  return FEED_PATH.test(url) || (type !== '' && /\b(?:rss|atom|feed)\b/i.test(title));
}

/** Whether a link in the page's body looks like the way to a feed. */
export function isFeedLink({ type, url, title }, pageUrl) {
  if (url.length > LONGEST_FEED_ADDRESS) return false;
  if (FEED_TYPE.test(type) && !type.includes('rdf')) return true;
  if (NOT_A_FEED.test(url) || NOT_FEED_HOST.test(hostOf(url))) return false;
  const isOwn = !pageUrl || hostOf(url) === hostOf(pageUrl);
  const saysFeed = title.length < 40 && FEED_WORDS.test(title);
  // Another site's feed is this one's only if the link says so; otherwise it is a blogroll entry.
  if (!isOwn) return /\/\/feeds?\d?\./.test(url) && (saysFeed || title === '' || /^subscribe/i.test(title));
  return FEED_PATH.test(url) || (saysFeed && /\.(?:xml|json)(?:\?|$)/.test(url));
}

// The site's own name may hold the word, as in "No Comments » Feed".
const isForComments = ({ url, title }) =>
  COMMENT_PATH.test(url.replace(/^https?:\/\/[^/]+/, '')) || COMMENT_TITLE.test(title.replace(/^[^»]*»/, ''));

/**
 * Best first: link tags before links in the body, whole sites before one tag or category, a proper
 * type before a made-up one, comments last. Otherwise the page's order stands, since sites list their main feed first.
 */
export function rankFeeds(tags, bodyLinks, pageUrl) {
  const isPartial = (url) => PARTIAL_PATH.test(url) && !PARTIAL_PATH.test(pageUrl ?? '');
  const describe = (penalty) => (feed) => {
    const comments = isForComments(feed);
    return {
      url: feed.url,
      title: feed.title,
      comments,
      rank:
        penalty +
        (comments ? 4 : 0) +
        (isPartial(feed.url) ? 1 : 0) +
        (REGISTERED_TYPE.test(feed.type) ? 0 : 0.5),
    };
  };
  const announced = tags.map(describe(0));
  // Where the page announces its posts, links in its body add only guesses.
  const linked = announced.some(({ comments }) => !comments)
    ? []
    : bodyLinks.map(describe(2)).sort((a, b) => a.rank - b.rank);
  const seen = new Set();
  const isNew = ({ url }) => !seen.has(addressKey(url)) && seen.add(addressKey(url));
  return [...announced.filter(isNew), ...linked.filter(isNew).slice(0, MOST_BODY_LINKS)]
    .sort((a, b) => a.rank - b.rank)
    .map(({ url, title, comments }) => ({ url, title, comments }));
}
