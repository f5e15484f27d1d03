import assert from 'node:assert/strict';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { parseFeed } from 'feedsmith';
import { startSampleWeb } from '../../../demo/web.js';

function fetchFrom(address, headers = {}) {
  const { host, port, pathname } = new URL(address);
  return new Promise((resolve, reject) => {
    const options = { host: '127.0.0.1', port, path: pathname, agent: false, headers: { host, ...headers } };
    get(options, async (response) =>
      resolve({ status: response.statusCode, etag: response.headers.etag, body: await text(response) }),
    ).on('error', reject);
  });
}

async function emptyWeb(t) {
  const web = await startSampleWeb({ samples: false });
  t.after(web.close);
  return web;
}

for (const format of ['rss', 'atom', 'json']) {
  test(`a sample ${format} feed is valid, and changes its ETag when a post is added`, async (t) => {
    const web = await emptyWeb(t);
    const blog = web.addBlog({ name: 'a', format, author: 'A', posts: [{ title: 'Salt & <pepper>' }] });
    const first = await fetchFrom(blog.feedUrl);
    const parsed = parseFeed(first.body);
    assert.equal(parsed.format, format);
    assert.equal((parsed.feed.items ?? parsed.feed.entries).length, 1);

    const known = { 'if-none-match': first.etag };
    assert.equal((await fetchFrom(blog.feedUrl, known)).status, 304);
    blog.addPost({ title: 'Later' });
    assert.match((await fetchFrom(blog.feedUrl, known)).body, /Later/);
  });
}

test('an override answers until it is undone, and a stopped web refuses until it starts', async (t) => {
  const web = await emptyWeb(t);
  const blog = web.addBlog({ name: 'a' });
  const undo = web.override('a', blog.feedPath, { status: 503 });
  assert.equal((await fetchFrom(blog.feedUrl)).status, 503);
  undo();
  await web.stop();
  await assert.rejects(fetchFrom(blog.feedUrl), { code: 'ECONNREFUSED' });
  await web.start();
  assert.equal((await fetchFrom(blog.feedUrl)).status, 200);
});

test('every link and picture in the samples leads somewhere, and every blog says that it is a sample', async (t) => {
  const web = await startSampleWeb();
  t.after(web.close);
  const addresses = new Set([web.address('', '/sample.opml')]);
  for (const blog of Object.values(web.blogs)) {
    assert.match(blog.title, /\(sample\)$/);
    for (const post of blog.posts) {
      for (const [, href] of post.html.matchAll(/(?:href|src)="([^"#]+)"/g)) {
        addresses.add(new URL(href, post.url).href);
      }
    }
  }
  assert.ok(addresses.size > 20);
  for (const address of addresses) assert.equal((await fetchFrom(address)).status, 200, address);
});
