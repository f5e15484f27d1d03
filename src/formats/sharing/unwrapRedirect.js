import { resolveAddress } from '../address.js';

// Pages that only pass a reader on, often by script, and the parameters that may hold the destination.
// They are listed, because a page such as a validator or an archive takes a `url` too.
const WRAPPERS = [
  [/^(www\.)?google\.[a-z.]{2,6}\/url$/, 'url', 'q'],
  [/^(l|lm|m|www)\.(facebook|messenger)\.com\/l\.php$/, 'u'],
  [/^l\.(instagram\.com|threads\.(net|com))\/$/, 'u'],
  [/^(www\.|m\.)?youtube\.com\/redirect$/, 'q'],
  [/^duckduckgo\.com\/l\/$/, 'uddg'],
  [/^\w+\.safelinks\.protection\.outlook\.com\/$/, 'url'],
  [/^(www\.)?linkedin\.com\/(redir\/redirect|safety\/go)\/?$/, 'url'],
  [/^(out\.reddit\.com\/|slack-redir\.net\/link$|getpocket\.com\/redirect$)/, 'url'],
  [/^t\.umblr\.com\/redirect$/, 'z'],
  [/^go\.bsky\.app\/redirect$/, 'u'],
];
const GOOGLE_AMP = /^https:\/\/(?:www\.)?google\.[a-z.]{2,6}\/amp\/s\/(.+)/;
const MOST_LAYERS = 5;

function innerAddress(address) {
  const amp = GOOGLE_AMP.exec(address);
  if (amp) return resolveAddress(`https://${amp[1]}`);
  if (!address.includes('?')) return null;
  const { hostname, pathname, searchParams } = new URL(address);
  const [, ...names] = WRAPPERS.find(([pattern]) => pattern.test(hostname + pathname)) ?? [];
  return names.map((name) => resolveAddress(searchParams.get(name))).find(Boolean);
}

/** The address inside a search engine's or social network's redirect page, or the address itself. */
export function unwrapRedirect(address, layers = MOST_LAYERS) {
  const inner = layers > 0 && innerAddress(address);
  return inner ? unwrapRedirect(inner, layers - 1) : address;
}
