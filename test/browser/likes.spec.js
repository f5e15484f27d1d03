import { readFile } from 'node:fs/promises';
import { addMicropubBlog } from '../../demo/micropub/site.js';
import { likedOn } from '../support/blogHelpers.js';
import { connectMicropub, findBlog } from '../support/blogInBrowser.js';
import { expect, expectAccessible, test } from '../support/browser.js';
import { button, follow, shown } from '../support/flows.js';
import { readPost, selectText } from '../support/reading.js';

async function openHerons(page, web) {
  const writer = web.addBlog({
    name: 'ann',
    posts: [{ title: 'On herons', html: '<p>They stand very still.</p>' }],
  });
  await follow(page, writer.url);
  await readPost(page, 'On herons');
  return writer.posts[0];
}

const onYourSite = (page) => page.getByRole('link', { name: 'On your site', exact: true });

test('with nothing connected a like is listed in Saved, exported, and published on a yes', async ({
  page,
  web,
}) => {
  const site = addMicropubBlog(web, 'mine');
  const post = await openHerons(page, web);
  await button(page, 'Like').click();
  await expect(button(page, 'Unlike')).toBeVisible();

  await page.goto('/saved?tab=likes');
  await expect(page.getByRole('article')).toContainText('On herons');
  await expectAccessible(page);
  await button(page, 'Export likes as a web page').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Only on my network').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`class="u-like-of" href="${post.url}"`);

  await button(page, 'Connect your blog').click();
  await findBlog(page, site.url);
  await expect(page.getByLabel('Access token')).toBeVisible();
  await expectAccessible(page);
  const [popup] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Sign in with your site').click(),
  ]);
  await popup.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByText('Publish your 1 earlier like?')).toBeVisible();
  await expectAccessible(page);
  expect(likedOn(site)).toEqual([]);
  await button(page, 'Publish').click();
  await expect.poll(() => likedOn(site)).toEqual([post.url]);

  await page.getByRole('button', { name: /Likes page/ }).click();
  await page.getByLabel('Likes page address').fill('/likes');
  await button(page, 'Save').click();
  await expect(page.getByRole('link', { name: /Likes page/ })).toContainText(site.address('/likes'));
  await button(page, 'Back').click();
  await expect(page.getByRole('article')).toContainText('On your site');
});

test('a like made offline survives a reload, and goes when the connection returns', async ({
  page,
  web,
  setOffline,
}) => {
  const site = addMicropubBlog(web, 'mine');
  await connectMicropub(page, site);
  const post = await openHerons(page, web);
  await setOffline(true);
  await button(page, 'Like').click();
  await expect(shown(page, 'Waiting for a connection')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Waiting for a connection')).toBeVisible();
  await setOffline(false);
  await expect(onYourSite(page)).toBeVisible();
  expect(likedOn(site)).toEqual([post.url]);
});

test('an expired token is shown on Today, and connecting again sends the like', async ({ page, web }) => {
  const site = addMicropubBlog(web, 'mine');
  await connectMicropub(page, site);
  const post = await openHerons(page, web);
  site.auth.expireAccessTokens();
  await button(page, 'Like').click();
  await expect(shown(page, 'Waiting for you to sign in')).toBeVisible();

  await page.goto('/today');
  await button(page, 'Open outbox').click();
  await expect(page.getByText('Like: On herons')).toBeVisible();
  await expectAccessible(page);
  await connectMicropub(page, site);
  await expect.poll(() => likedOn(site)).toEqual([post.url]);
});

test('Reply on my blog quotes the selected passage, and shows under the post', async ({ page, web }) => {
  const site = addMicropubBlog(web, 'mine');
  await connectMicropub(page, site);
  const post = await openHerons(page, web);
  await selectText(page, 'stand very still');
  await expect(button(page, 'Highlight')).toBeVisible();
  await page.getByRole('toolbar', { name: 'Post' }).getByRole('button', { name: 'More' }).click();
  await button(page, 'Reply on my blog').click();
  await page.getByLabel('Your reply').fill('Until they do not.');
  await page.getByRole('button', { name: /^Post to/ }).click();
  await expect(onYourSite(page)).toBeVisible();
  expect(site.posts[0].properties).toMatchObject({
    'in-reply-to': [post.url],
    content: [{ html: '<blockquote><p>stand very still</p></blockquote><p>Until they do not.</p>' }],
  });
});

test('closing the sign-in window says what else to try', async ({ page, web }) => {
  await page.goto('/accounts');
  await findBlog(page, addMicropubBlog(web, 'mine').url);
  const [popup] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Sign in with your site').click(),
  ]);
  await expect(popup.getByRole('button', { name: 'Allow' })).toBeVisible();
  await popup.close();
  await expect(page.getByRole('alert')).toContainText('Paste an access token instead');
});
