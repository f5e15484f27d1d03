import { withoutTracking } from '../../formats/address.js';

const WEB_PREFIX = /^https?:\/\/(www\.)?/i;

// Unlike an address key this keeps the fragment, which is all that tells some blogs' posts apart.
const plain = (text) => (WEB_PREFIX.test(text) ? withoutTracking(text).replace(WEB_PREFIX, '') : text);

/**
 * Gives each entry its two possible guids: the feed's own, and a longer one for feeds that reuse theirs.
 * An entry that the feed merely repeats is dropped.
 */
export function nameEntries(entries) {
  const named = new Map();
  const uses = new Map();
  for (const entry of entries) {
    const label = entry.title || entry.fingerprint;
    const address = plain(entry.url ?? '');
    const shortGuid = entry.guid ? plain(entry.guid) : address || label;
    const longGuid = `${shortGuid}\n${address}\n${label}`;
    if (named.has(longGuid)) continue;
    entry.shortGuid = shortGuid;
    entry.longGuid = longGuid;
    named.set(longGuid, entry);
    uses.set(shortGuid, (uses.get(shortGuid) ?? 0) + 1);
  }
  for (const entry of named.values()) entry.sharesGuid = uses.get(entry.shortGuid) > 1;
  return [...named.values()];
}

/** Pairs named entries with the source's stored items: `{ entry, guid, item }`, with no item for a new post. */
export function matchEntries(entries, items) {
  const byGuid = new Map(items.map((item) => [item.guid, item]));
  const matches = entries.map((entry) => matchByGuid(entry, byGuid));

  const claimed = new Set(matches.map((match) => match.item));
  const unclaimed = new Map();
  for (const item of items) {
    if (!claimed.has(item)) for (const likeness of likenesses(item)) unclaimed.set(likeness, item);
  }
  if (unclaimed.size === 0) return matches;

  for (const match of matches.filter(({ item }) => !item)) {
    const lookalikes = likenesses(match.entry, match.entry.publishedAt).map((likeness) =>
      unclaimed.get(likeness),
    );
    match.item = lookalikes.find((item) => item && !claimed.has(item));
    claimed.add(match.item);
  }
  return matches;
}

function matchByGuid(entry, byGuid) {
  const { shortGuid, longGuid } = entry;
  if (entry.sharesGuid || byGuid.has(longGuid)) return { entry, guid: longGuid, item: byGuid.get(longGuid) };
  const item = byGuid.get(shortGuid);
  return item && isAnotherPost(entry, item) ? { entry, guid: longGuid } : { entry, guid: shortGuid, item };
}

// A guid that comes back with everything else changed was reused, and must not overwrite the earlier post.
function isAnotherPost(entry, item) {
  if (entry.fingerprint === item.fingerprint) return false;
  const sameDate = entry.publishedAt === item.publishedAt;
  if (!entry.guid) {
    // A post's own page and its date say more than a title does. A home page is no post's own.
    if (sameDate && entry.urlKey?.includes('/')) return false;
    return entry.title !== item.title || (!entry.title && !sameDate && entry.publishedAt !== null);
  }
  return entry.title !== item.title && entry.urlKey !== item.urlKey && !sameDate;
}

// What stays the same when a site changes a post's guid. A stored item's date may be only when it was first seen.
function likenesses({ title, urlKey, fingerprint, publishedAt }, writtenDate) {
  const found = [];
  if (title && publishedAt) found.push(`dated\n${publishedAt}\n${title}`);
  if (publishedAt) found.push(`same\n${publishedAt}\n${urlKey}\n${fingerprint}`);
  if (!writtenDate) found.push(`undated\n${title}\n${urlKey}\n${fingerprint}`);
  return found;
}
