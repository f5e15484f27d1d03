import { hostOf, resolveAddress } from '../address.js';

const USUAL_PATHS = ['feed', 'rss.xml', 'atom.xml'];
// Jekyll and Eleventy, Hugo, Ghost and Tumblr, JSON Feed, Blogger, Pelican, WordPress, Squarespace.
const ENGINE_PATHS = [
  'feed.xml',
  'index.xml',
  'rss',
  'feed.json',
  'feeds/posts/default',
  'feeds/all.atom.xml',
  '?feed=rss2',
  '?format=rss',
];
const BLOG_FOLDER_PATHS = ['blog/feed', 'blog/feed.xml', 'blog/rss.xml', 'blog/index.xml', 'blog/atom.xml'];

// Hosts that keep many people's feeds, at addresses that follow from the page's.
const HOSTED = [
  [/^medium\.com\/(?!feed\/)(@?[\w.-]+)/, 'https://medium.com/feed/$1'],
  [/^(?:old\.)?reddit\.com\/((?:r|user)\/[\w-]+)/, 'https://www.reddit.com/$1/.rss'],
  [/^dev\.to\/(?!feed)([\w-]+)/, 'https://dev.to/feed/$1'],
  [/^github\.com\/([\w-]+\/[\w.-]+)/, 'https://github.com/$1/releases.atom'],
  [/^bsky\.app\/profile\/([\w.:-]+)/, 'https://bsky.app/profile/$1/rss'],
];

/** Addresses where the page's site may keep a feed, likeliest first: in the page's folder, then at the root. */
export function guessFeeds(url) {
  const page = resolveAddress(url);
  if (!page) return [];
  const root = resolveAddress('/', page);
  const rest = page.slice(root.length);
  for (const [pattern, feed] of HOSTED) {
    const match = pattern.exec(`${hostOf(page)}/${rest}`);
    if (match) return [feed.replace('$1', match[1])];
  }

  const names = rest
    .replace(/[?#].*/, '')
    .split('/')
    .filter(Boolean);
  if (/\.(?:s?html?|php|aspx?|xml|json|rss|atom)$/i.test(names[names.length - 1] ?? '')) names.pop();
  // A post's own folder holds at most its comments; the blog is at the root or one folder down.
  const isPost = names.length > 2 || names.some((name) => /^\d{4}$|-.*-/.test(name));
  const folder = names.length && !isPost ? `${root}${names.join('/')}/` : null;
  const section = names.length > 1 && !/^\d{4}$/.test(names[0]) ? `${root}${names[0]}/` : null;
  const folders = [folder, section, root].filter(Boolean);
  const guesses = [
    ...(names[0]?.startsWith('@') ? [`${root}${names[0]}.rss`] : []),
    ...folders.flatMap((base) => [...USUAL_PATHS, ...ENGINE_PATHS.slice(0, 2)].map((path) => base + path)),
    ...folders.flatMap((base) => ENGINE_PATHS.map((path) => base + path)),
    ...(names.length
      ? isPost
        ? USUAL_PATHS.map((path) => `${root}${names.join('/')}/${path}`)
        : []
      : BLOG_FOLDER_PATHS.map((path) => root + path)),
  ];
  return [...new Set(guesses)];
}
