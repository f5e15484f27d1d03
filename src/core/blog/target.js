import truncate from 'lodash/truncate.js';
import { resolveAddress, withoutTracking } from '../../formats/address.js';

/** What the blog says of a post that is liked or answered. `from` is where its address came from. */
export function toTarget(post) {
  const url = withoutTracking(resolveAddress(post.url)) ?? '';
  return {
    url,
    title: post.title || truncate(post.excerpt, { length: 80, separator: ' ', omission: '…' }),
    from: resolveAddress('/', post.feedUrl) ?? url,
  };
}
