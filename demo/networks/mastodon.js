import { countGraphemes } from 'unicode-segmenter/grapheme';
import { asFetchRequest } from '../micropub/site.js';
import { bearerOf, createCommunity, pageAfter } from './community.js';
import { createMastodonAuth } from './mastodonAuth.js';
import { ADDRESS, toAccount, toAttachment, toStatus } from './mastodonEntities.js';

const DEFAULTS = {
  maxCharacters: 500,
  keepsIdempotencyKeys: true, // GoToSocial does not
  processesLater: false, // an upload answers 202, and is ready once it has been asked about
};
const PER_LINK = 23;
const NOT_FOUND = { status: 404, json: { error: 'Record not found' } };
const invalid = (error) => ({ status: 422, json: { error } });

/** Adds a server that keeps to Mastodon's API documentation. Changing a field of the result changes it. */
export function addMastodon(web, name, options) {
  const community = createCommunity((path) => web.address(name, path));
  const server = Object.assign(community, DEFAULTS, options, { auth: createMastodonAuth() });
  const routes = routesOf(server);

  server.url = web.addSite(name, async (incoming, response, url) => {
    const request = await asFetchRequest(incoming, url);
    const id = /\/(\d+)(?=\/|$)/.exec(url.pathname)?.[1];
    const route = routes[`${request.method} ${url.pathname.replace(`/${id}`, '/:id')}`];
    if (!route) return url.pathname.startsWith('/api/') ? NOT_FOUND : server.publicPage(url);
    const [scope, answer] = route;
    const fields = { ...Object.fromEntries(url.searchParams), ...(await bodyOf(request)) };
    return (scope && server.auth.check(bearerOf(request), scope)) ?? answer(fields, { id, request });
  });
  return server;
}

async function bodyOf(request) {
  const type = request.headers.get('content-type');
  if (!type) return {};
  return type.includes('json') ? request.json() : Object.fromEntries(await request.formData());
}

function routesOf(server) {
  const { auth } = server;
  const personWith = (id) => server.people.find((person) => person.id === id);
  const statuses = (posts, { max_id: cursor, limit = 20 }) =>
    pageAfter(posts, cursor, Math.min(limit, 40)).map((post) => toStatus(server, post));

  async function upload({ file, description }) {
    if (!file?.type?.startsWith('image/')) return invalid('Validation failed: File content type is invalid');
    const media = server.addUpload({
      bytes: Buffer.from(await file.arrayBuffer()),
      type: file.type,
      alt: description,
    });
    media.isBusy = server.processesLater;
    return media.isBusy
      ? { status: 202, json: { ...toAttachment(media), url: null } }
      : { json: toAttachment(media) };
  }

  function showUpload(fields, { id }) {
    const media = server.uploads.find((known) => known.id === id);
    if (!media) return NOT_FOUND;
    const status = media.isBusy ? 206 : 200;
    media.isBusy = false;
    return { status, json: toAttachment(media) };
  }

  function publish({ status: text, media_ids: mediaIds = [] }, { request }) {
    const key = request.headers.get('idempotency-key');
    const earlier = key && server.keepsIdempotencyKeys && server.published().find((post) => post.key === key);
    if (earlier) return { json: toStatus(server, earlier) };
    if (countGraphemes(text.replace(ADDRESS, 'x'.repeat(PER_LINK))) > server.maxCharacters)
      return invalid(`Validation failed: Text character limit of ${server.maxCharacters} exceeded`);
    const pictures = server.uploads.filter(({ id }) => mediaIds.includes(id));
    if (pictures.some(({ isBusy }) => isBusy))
      return invalid('Cannot attach files that have not finished processing.');
    return { json: toStatus(server, server.addPost({ by: 'you', text, pictures, key })) };
  }

  const setBlock =
    (blocking) =>
    (fields, { id }) => {
      if (!personWith(id)) return NOT_FOUND;
      server.blocked[blocking ? 'add' : 'delete'](id);
      return { json: { id, blocking } };
    };

  function report({ account_id: id, status_ids: postIds = [], category: reason = 'other' }) {
    const theirs = server.posts.filter((post) => post.author.id === id && postIds.includes(post.id));
    if (!personWith(id) || theirs.length < postIds.length) return NOT_FOUND;
    server.reports.push({ text: theirs[0]?.text, reason });
    return { json: { id: server.newId(), category: reason, status_ids: postIds } };
  }

  const limits = () => ({
    max_characters: server.maxCharacters,
    max_media_attachments: 4,
    characters_reserved_per_url: PER_LINK,
  });
  const postsBy = (id) => server.posts.filter(({ author }) => author.id === id);

  // Each has the scope that it needs, and its answer.
  return {
    'POST /api/v1/apps': [null, auth.register],
    'GET /oauth/authorize': [null, (fields) => auth.authorize('GET', fields)],
    'POST /oauth/authorize': [null, (fields) => auth.authorize('POST', fields)],
    'POST /oauth/token': [null, auth.exchange],
    'POST /oauth/revoke': [null, auth.revoke],
    'GET /api/v2/instance': [null, () => ({ json: { configuration: { statuses: limits() } } })],
    'GET /api/v1/trends/links': [null, () => ({ json: server.trends.filter(({ title }) => title) })],
    'GET /api/v1/trends/tags': [null, () => ({ json: server.trends.filter(({ name }) => name) })],
    'GET /api/v1/accounts/verify_credentials': [
      'read:accounts',
      () => ({ json: toAccount(server, server.me) }),
    ],
    'GET /api/v1/accounts/:id/statuses': [
      'read:statuses',
      (fields, { id }) => ({ json: statuses(postsBy(id), fields) }),
    ],
    'GET /api/v1/timelines/home': [
      'read:statuses',
      (fields) => ({ json: statuses(server.visible(), fields) }),
    ],
    'GET /api/v2/search': [
      'read:search',
      (fields) => ({
        json: { accounts: [], hashtags: [], statuses: statuses(server.matching(fields.q), fields) },
      }),
    ],
    'POST /api/v2/media': ['write:media', upload],
    'GET /api/v1/media/:id': ['write:media', showUpload],
    'POST /api/v1/statuses': ['write:statuses', publish],
    'POST /api/v1/accounts/:id/block': ['write:blocks', setBlock(true)],
    'POST /api/v1/accounts/:id/unblock': ['write:blocks', setBlock(false)],
    'POST /api/v1/reports': ['write:reports', report],
  };
}
