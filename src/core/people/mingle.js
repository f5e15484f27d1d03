const newestFirst = (a, b) => b.publishedAt - a.publishedAt;

/**
 * Joins lists that are each newest first and loaded only in part: `{ posts, hasMore }`. The result stops where
 * one of them runs out, so that loading more only ever adds rows at the end.
 */
export function mingle(...lists) {
  const unfinished = lists.filter(({ posts, hasMore }) => hasMore && posts.length > 0);
  const horizon = Math.max(...unfinished.map(({ posts }) => posts.at(-1).publishedAt));
  return lists
    .flatMap(({ posts }) => posts)
    .filter((post) => post.publishedAt >= horizon)
    .sort(newestFirst);
}
