import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEGABYTE } from '../../../src/core/net/failures.js';
import { articlePage, picture, prose, redirect } from '../../support/savingWeb.js';
import { device, readLater, saveAndFetch, stored } from './device.js';

const PDF = Buffer.from('%PDF-1.4\n%%EOF');
const sharedFile = (name, type, bytes, size = bytes.length) => ({
  name,
  type,
  size,
  read: async () => bytes,
});
const endless = (type) => (request, response) => {
  response.writeHead(200, { 'content-type': type });
  const more = (error) => error || response.write(Buffer.alloc(MEGABYTE, 'a'), more);
  more();
};

const LINK_CARDS = {
  'a 404': [{ status: 404 }, /404/],
  'a page that says it was not found': ['<title>Page not found</title><p>Sorry.</p>', /not found/],
  'a redirect to the home page': [redirect('/'), /home page/],
  'a redirect to a sign-in': [redirect('/login?next=1'), /sign-in/],
  'a bot wall': [
    { status: 403, headers: { 'cf-mitigated': 'challenge' }, body: '<title>Just a moment...</title>' },
    /only lets web browsers in/,
  ],
  'an app': [
    '<title>Maps</title><noscript>Enable JavaScript</noscript><div id="root">Loading…</div>',
    /no article/,
  ],
  'an app with a tagline': [
    `<script>${'x();'.repeat(20_000)}</script><p>Plan your walks with us.</p>`,
    /few words/,
  ],
  'an empty answer': [{ status: 200, body: '' }, /no article/],
  'a video page': ['<title>Clip</title><meta property="og:type" content="video.other">', /video/],
  'a video file': [endless('video/mp4'), /video/],
  'a download': [{ type: 'application/zip', body: 'PK' }, /download/],
  'a feed': [{ type: 'application/rss+xml', body: '<?xml version="1.0"?><rss version="2.0"></rss>' }, /feed/],
  'a paywall': [
    articlePage('Paid', prose('a teaser'), '<meta property="article:content_tier" content="locked">'),
    /paywall/,
  ],
  'a page over 10 MB': [endless('text/html'), /10 MB/],
  'a file over 50 MB': [endless('application/pdf'), /50 MB/],
};

for (const [name, [reply, reason]] of Object.entries(LINK_CARDS)) {
  test(`${name} is kept as a link with the reason, and Retry can fill it in`, async (t) => {
    const { app, at, pages } = await device(t, {
      '/page': reply,
      '/': articlePage('Home'),
      '/login': articlePage('Sign in'),
    });
    const { id, url, copy } = await saveAndFetch(app, at('/page'));
    assert.deepEqual([url, copy.state], [at('/page'), 'link']);
    assert.match(copy.reason, reason);

    pages['/page'] = articlePage('Open at last');
    await app.saving.retry(id);
    const filled = await stored(app, id);
    assert.deepEqual(
      [filled.title, filled.paywalled, filled.copy.state, filled.copy.reason],
      ['Open at last', 0, 'ready', null],
    );
  });
}

test('a paywalled page has the lock and its free part', async (t) => {
  const { app, at } = await device(t, { '/page': LINK_CARDS['a paywall'][0] });
  const { paywalled, html } = await saveAndFetch(app, at('/page'));
  assert.equal(paywalled, 1);
  assert.match(html, /a teaser/);
});

test('a PDF or image at an address is kept as a file, whatever type its server states', async (t) => {
  const png = picture().body;
  const files = [
    ['/Tide%20tables.pdf', 'application/pdf', PDF, 'application/pdf', 'Tide tables.pdf'],
    ['/download', 'text/html', PDF, 'application/pdf', 'download'],
    ['/map.png', 'application/octet-stream', png, 'image/png', 'map.png'],
  ];
  const { app, at } = await device(
    t,
    Object.fromEntries(files.map(([path, type, body]) => [path, { type, body }])),
  );
  for (const [path, , bytes, type, name] of files) {
    const { title, copy } = await saveAndFetch(app, at(path));
    assert.deepEqual([title, copy.state, copy.file.type], [name, 'ready', type]);
    assert.ok(bytes.equals(await app.files.read(copy.file.path)));
  }
});

test('plain text is kept as it is laid out, and stays text', async (t) => {
  const { app, at } = await device(t, {
    '/notes.txt': { type: 'text/plain', body: 'Notes\n\n  <b>one</b>\n  two' },
  });
  assert.match(
    (await saveAndFetch(app, at('/notes.txt'))).html,
    /Notes\n\n {2}&lt;b&gt;one&lt;\/b&gt;\n {2}two/,
  );
});

test('past 200 images the text and the first 200 are kept, with the reason', async (t) => {
  const paths = Array.from({ length: 205 }, (_, index) => `/${index}.png`);
  const gallery = articlePage(
    'Gallery',
    prose('ebb') + paths.map((path) => `<img src="${path}">`).join('') + prose('flood'),
  );
  const image = picture(2, 2);
  const { app, at } = await device(t, {
    '/': gallery,
    ...Object.fromEntries(paths.map((path) => [path, image])),
  });
  const { copy } = await saveAndFetch(app, at('/'));
  assert.equal(Object.keys(copy.images).length, 200);
  assert.match(copy.reason, /first 200 of its 205/);
});

test('a shared PDF is kept once, and other files are refused by name', async (t) => {
  const { app } = await device(t);
  const pdf = sharedFile('tides.pdf', 'application/pdf', PDF);
  const { refusals } = await app.saving.save({ files: [pdf, sharedFile('song.mp3', 'audio/mpeg', PDF)] });
  assert.deepEqual(refusals, ['“song.mp3” is not a PDF or an image, so it was not saved.']);

  const { copy } = await saveAndFetch(app, { files: [{ ...pdf, name: 'again.pdf' }] });
  assert.deepEqual(await readLater(app), ['tides.pdf']);
  assert.ok(PDF.equals(await app.files.read(copy.file.path)));
  await assert.rejects(app.saving.save({ files: [{ ...pdf, size: 51 * MEGABYTE }] }), /50 MB/);
});
