import assert from 'node:assert/strict';
import { test } from 'node:test';
import { start } from '../../../demo/services/blog.js';
import { like } from '../../support/blogHelpers.js';
import { follow, testApp, testWeb } from '../../support/testApp.js';

test("the demo's blog takes its sample token, and a like shows there and under the liked post", async (t) => {
  const [web, app] = await Promise.all([testWeb(t, { samples: true }), testApp(t)]);
  start({ web });
  await follow(app, web.address('marsh'));
  await app.blog.connect(await app.blog.discover(web.address('myblog')), { accessToken: 'sample-token' });
  const [post] = await app.posts.page({});
  await like(app, post);

  const read = async (url) => (await app.http.request(url, { from: url })).text();
  assert.ok((await read(web.address('myblog', '/likes'))).includes(post.url));
  assert.ok((await read(post.url)).includes(`Mentioned at <a href="${web.address('myblog', '/posts/1')}"`));
});
