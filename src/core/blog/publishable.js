import { hostOf, isPrivateHost, resolveAddress } from '../../formats/address.js';

const SECRET_WORDS = `token key apikey secret password passwd pwd pass auth authorization credential signature sig
  jwt session sessionid sid phpsessid jsessionid subscriber member email uuid unlocked gift sk hmac otp`;
const SECRET_WORD = new RegExp(`(?:^|[_.-])(?:${SECRET_WORDS.split(/\s+/).join('|')})(?:$|[_.-])`);
const SIGNED_TOKEN = /eyJ[\w-]{8,}\.[\w-]{8,}/;
const MAIL_ADDRESS = /^[^@\s/]+@[^@\s/]+\.[a-z]{2,}$/i;
const SECRET_FOLDER = /^(?:tokens?|keys?|secret|private|auth|access|members?|subscribers?|unsubscribe)$/i;
// A newsletter sends each subscriber's links through a counter, under a code that tells who clicked.
const CLICK_COUNTER = /^(?:clicks?|links?|track(?:ing)?|e?mail)\.|\/(?:c|cl0|click|redirect|track)\//i;
// Parameters that name a page, however random their values look.
const NAMES_A_PAGE = /^(?:v|list|id|p|page|post|article|story|commit)$/;

const looksRandom = (text) =>
  /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text) ||
  (text.match(/[a-z\d]{16,}/gi) ?? []).some((run) => /\d/.test(run) && /[a-z]/i.test(run)) ||
  /^(?=.*\d)(?=.*[a-z])(?=.*[A-Z])[\w+/=-]{20,}$/.test(text);

/** The query's parameters, and those that some sites put after `#` or `;`. */
function parametersOf(url) {
  const written = [url.search.slice(1), url.hash.slice(1), ...url.pathname.split(';').slice(1)];
  return [...new URLSearchParams(written.join('&'))].filter(([, value]) => value);
}

function isSecretParameter([name, value]) {
  const words = name.replace(/([a-z])([A-Z])/g, '$1_$2').toLowerCase();
  return (
    SECRET_WORD.test(words) || MAIL_ADDRESS.test(value) || (looksRandom(value) && !NAMES_A_PAGE.test(words))
  );
}

/** What a private feed's address has in it that identifies the subscriber. */
function tokensOfFeed(feedUrl) {
  if (!resolveAddress(feedUrl)) return [];
  const url = new URL(feedUrl);
  const values = parametersOf(url)
    .filter(([name]) => !name.endsWith('list_id'))
    .map(([, value]) => value);
  return [...url.pathname.split(/[/.]/), ...values, url.password].filter(looksRandom);
}

function carriesSecret(url, feedUrl) {
  const folders = url.pathname.split('/');
  return (
    Boolean(url.username || url.password) ||
    SIGNED_TOKEN.test(url.href) ||
    parametersOf(url).some(isSecretParameter) ||
    folders.some((folder, index) => looksRandom(folder) && SECRET_FOLDER.test(folders[index - 1])) ||
    (CLICK_COUNTER.test(url.host + url.pathname) && folders.some(looksRandom)) ||
    tokensOfFeed(feedUrl).some((token) => url.href.includes(token))
  );
}

export const isPrivateAddress = (url) => isPrivateHost(hostOf(url));

/**
 * Why a post or a bare `{ url }` must stay off the user's blog, as the end of a sentence, or null if it may go
 * there. In doubt it stays off: a like kept on the device costs less than a published subscription.
 */
export function whyPostIsPrivate({ url, feedUrl, sourceType }, blogIsPrivate) {
  if (sourceType === 'newsletter' || feedUrl?.startsWith('mailto:')) return 'it is a newsletter';
  if (!resolveAddress(url)) return 'it has no web address';
  if (carriesSecret(new URL(url), feedUrl)) return 'its address may hold a password or subscriber token';
  if (isPrivateAddress(url) && !blogIsPrivate) return 'its address is on a private network';
  return null;
}
