import { hasQueuedPosts, putFoundLinks, replaceLinks, selectQueuedPosts } from '../../db/people/links.js';
import { addressKey } from '../../formats/address.js';
import { breathe } from '../breathe.js';
import { blogKeysOf, blogOf, isSameOwner, mayBeBlog } from './blogs.js';

export const MOST_LINKS = 500;
const POSTS_AT_ONCE = 100;

const linksOf = ({ links, likeOf, inReplyTo }) =>
  [links, likeOf, inReplyTo].map((urls) => urls.slice(0, MOST_LINKS));
const mayChangeLinks = ({ isNew, links, likeOf, inReplyTo }) =>
  !isNew || links.length + likeOf.length + inReplyTo.length > 0;

/** The intake step. It only notes the links, so that new posts show without waiting for the index. */
export function noteLinks(posts, cause) {
  // A backup carries the links of its posts, in the order in which they are quickest to store.
  const comesLater = (post) => cause === 'restore' && post.isNew;
  const found = posts
    .filter((post) => post.sourceId && mayChangeLinks(post) && !comesLater(post))
    .map((post) => [post.id, linksOf(post)]);
  return found.length > 0 ? [putFoundLinks(Object.fromEntries(found))] : [];
}

/** Brings the index up to date with the posts that were added, changed or removed since it was last read. */
export async function indexLinks({ db }) {
  while (await hasQueuedPosts(db)) {
    await db.transaction(async (tx) => {
      const posts = await selectQueuedPosts(tx, POSTS_AT_ONCE);
      const links = [];
      for (const post of posts) links.push(...(await breathe(() => outwardLinks(post))));
      const ids = posts.map((post) => post.id);
      await tx.write(replaceLinks(ids, links));
    });
  }
}

function outwardLinks(post) {
  if (!post.found) return [];
  const [link, like, reply] = JSON.parse(post.found);
  const ownBlogs = [...blogKeysOf({ url: post.siteUrl, feedUrl: post.feedUrl }), ...blogKeysOf(post)];
  const outward = new Map();

  // A later kind overrules an earlier one for the same address.
  for (const [kind, urls] of Object.entries({ link, like, reply })) {
    for (const url of urls) {
      const { key, home } = blogOf(url);
      if (!key || ownBlogs.some((own) => isSameOwner(own, key))) continue;
      const toKey = addressKey(url);
      const anchor = /#.+/.exec(url)?.[0] ?? '';
      const blog = mayBeBlog(url) ? { blog: key, home } : { blog: null, home: null };
      outward.set(toKey + anchor, {
        fromId: post.id,
        sourceId: post.sourceId,
        toKey,
        anchor,
        kind,
        url,
        ...blog,
      });
    }
  }
  return [...outward.values()];
}
