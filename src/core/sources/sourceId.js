import { addressKey } from '../../formats/address.js';
import { idFrom } from '../ids.js';

export const feedKey = (feedUrl) => (/^https?:/i.test(feedUrl) ? addressKey(feedUrl) : feedUrl);

/** The same feed gets the same id on every device, unless a source that has moved away still holds it. */
export function newSourceId(feedUrl, taken) {
  let id = idFrom(feedKey(feedUrl));
  while (taken.has(id)) id = idFrom(id);
  return id;
}
