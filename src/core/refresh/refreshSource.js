import { noteLatestPost, putStatus } from '../../db/sources.js';
import { createTurns } from '../net/turns.js';
import { kindOf, soleAuthor, typeOf } from '../sources/classify.js';
import { draftEntries } from './draftEntries.js';
import { hasSignIn } from './feedPasswords.js';
import { freshUntil, parseResponse, refusalOf, requestFeed } from './fetchFeed.js';

// A few at a time: the first posts then show early, and few parsed feeds are in memory at once.
const takeParsingTurn = createTurns(16, 5000);

/** Loads the code that reads feeds before any has arrived. Whatever needs it reports a failure. */
export const loadReaders = () =>
  Promise.allSettled([
    import('../../formats/text/decodeText.js'),
    import('../../formats/syndication.js'),
    import('../posts/preparePost.js'),
  ]);

/** Fetches one source and stores what is new. Resolves to the statements that are still to be written. */
export async function refreshSource(app, source) {
  const { etag, lastModified } = source;
  let response = await requestFeed(app, source.feedUrl, { etag, lastModified });
  // A new address is trusted only once it has given a feed.
  if (response.status === 304 && response.permanentUrl) response = await requestFeed(app, source.feedUrl);

  if (response.status === 304) return [putStatus(source.id, succeeded(app, response, source.ttlMinutes))];
  if (!response.ok) throw await refusalOf(response, app.clock.now());

  const bodyHash = await app.platform.digest(response.bytes);
  const moved = response.permanentUrl && !hasSignIn(source.feedUrl);
  const move = moved ? await app.sources.moveStatements(source, response.permanentUrl) : [];
  if (bodyHash === source.bodyHash) {
    const status = { ...succeeded(app, response, source.ttlMinutes), ...validators(response, bodyHash) };
    return [putStatus(source.id, status), ...move];
  }

  const leave = await takeParsingTurn();
  try {
    const feed = await parseResponse(response).catch(async (error) => {
      const refusal = await refusalOf(response, app.clock.now());
      throw refusal.code === 'walled' ? refusal : error;
    });
    const { total, done } = app.refresh.progress();
    await storeFeed(app, source, { feed, response, bodyHash }, move, {
      oneOfMany: total - done > 1,
      onCleaned: leave,
    });
  } finally {
    leave();
  }
  return [];
}

/** Posts and validators are stored together, so a kill cannot leave a feed marked as seen but unread. */
export async function storeFeed(
  app,
  source,
  { feed, response, bodyHash, iconUrl },
  statements = [],
  options,
) {
  const status = {
    ...succeeded(app, response, feed.ttlMinutes),
    ...validators(response, bodyHash),
    type: typeOf(feed),
    url: feed.siteUrl ?? source.url,
    title: feed.title || new URL(response.url).host,
    description: feed.description,
    language: feed.language,
    kind: kindOf(feed, response.url),
    author: soleAuthor(feed),
    ttlMinutes: feed.ttlMinutes,
    // These may have come from the site's own page, so a feed without them leaves them be.
    avatarUrl: feed.iconUrl ?? iconUrl ?? source.avatarUrl,
    ...(feed.authorEmail && { email: feed.authorEmail }),
    ...(feed.blogrollUrl && { blogrollUrl: feed.blogrollUrl }),
  };
  await app.posts.put(await draftEntries(app, source, feed), {
    alongside: [...statements, putStatus(source.id, status), noteLatestPost(source.id)],
    ...options,
    cause: source.lastFetched ? 'refresh' : 'first-fetch',
  });
}

function succeeded(app, { headers }, ttlMinutes) {
  const now = app.clock.now();
  return {
    lastFetched: now,
    freshUntil: freshUntil(headers, ttlMinutes, now),
    retryAt: null,
    failCount: 0,
    failure: null,
  };
}

const validators = ({ headers }, bodyHash) => ({
  etag: headers.etag,
  lastModified: headers['last-modified'],
  bodyHash,
});
