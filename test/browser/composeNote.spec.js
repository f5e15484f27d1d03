import { addMicropubBlog } from '../../demo/micropub/site.js';
import { addAtproto, addMastodon } from '../../demo/networks/index.js';
import {
  addPhotos,
  blogCard,
  cameraPhoto,
  connectMicropub,
  findBlog,
  shown,
} from '../support/blogInBrowser.js';
import { expect, expectAccessible, test } from '../support/browser.js';
import { button } from '../support/flows.js';
import { connectAtproto, connectMastodon } from '../support/networksInBrowser.js';

const noteField = (page) => page.getByRole('textbox', { name: 'Note', exact: true });
const post = (page) => page.getByRole('button', { name: /^Post( to|$)/ }).click();

test('a draft survives a reload, and a detour to connect the blog', async ({ page, web }) => {
  const site = addMicropubBlog(web, 'mine');
  await page.goto('/note');
  await noteField(page).fill('First frost.');
  await addPhotos(page, await cameraPhoto(page));
  await page.getByLabel('Describe photo 1').fill('Frost');
  await button(page, 'Add link').click();
  await page.getByLabel('Link 1', { exact: true }).fill('weather.example/today');
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByLabel('Describe photo 1')).toHaveValue('Frost');

  await post(page);
  await findBlog(page, site.url);
  await page.getByLabel('Access token').fill(site.auth.issueToken());
  await button(blogCard(page), 'Connect').click();
  await expect(noteField(page)).toBeVisible();
  await post(page);
  await expect(shown(page, 'On your site')).toBeVisible();
  await expectAccessible(page);
  expect(site.posts[0].properties.photo).toEqual([{ value: site.media[0].url, alt: 'Frost' }]);
  expect(site.posts[0].properties.content[0].html).toContain('href="https://weather.example/today"');

  await page.goto('/note');
  await expect(noteField(page)).toHaveValue('');
});

test('too long a note, a fifth photo and a file that is no picture each say so, and lose nothing', async ({
  page,
  web,
}) => {
  const site = addMicropubBlog(web, 'mine');
  await connectMicropub(page, site);
  await page.goto('/note');
  await addPhotos(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a picture') });
  await expect(page.getByRole('alert')).toContainText("Couldn't read this photo");
  await addPhotos(
    page,
    Array(5).fill({ name: 'shot.png', mimeType: 'image/png', buffer: await page.screenshot() }),
  );
  await expect(page.getByRole('alert')).toContainText('up to 4 photos');
  await expect(page.getByLabel(/^Describe photo/)).toHaveCount(4);

  await noteField(page).fill('x'.repeat(5002));
  await post(page);
  await expect(page.getByText('This is 2 over the limit')).toBeVisible();
  await expect(noteField(page)).toHaveValue('x'.repeat(5002));
  expect(site.posts).toEqual([]);
});

test('acceptance 11: with the blog unreachable there is no cross-post, and the error shows', async ({
  page,
  web,
}) => {
  const site = addMicropubBlog(web, 'mine');
  const [mastodon, atproto] = [addMastodon(web, 'toots'), addAtproto(web, 'sky')];
  await connectMicropub(page, site);
  await connectMastodon(page, mastodon);
  await connectAtproto(page, atproto);
  const counts = () => [site, mastodon, atproto].map((server) => server.published().length);

  const bringBack = web.override('mine', '*', (request, response) => response.destroy());
  await page.goto('/note');
  await noteField(page).fill('First frost.');
  await addPhotos(page, await cameraPhoto(page));
  await page.getByLabel('Describe photo 1').fill('Frost');
  for (const name of ['Mastodon', 'Bluesky']) await page.getByRole('checkbox', { name }).click();
  await post(page);
  await expect(shown(page, /Couldn't reach mine\.localhost/)).toBeVisible();
  await expect(shown(page, 'Nothing goes to Mastodon or Bluesky')).toBeVisible();
  await expectAccessible(page);
  expect(counts()).toEqual([0, 0, 0]);

  bringBack();
  await button(page, 'Retry').click();
  for (const name of ['On your site', 'On Mastodon', 'On Bluesky'])
    await expect(page.getByRole('link', { name })).toBeVisible();
  expect(counts()).toEqual([1, 1, 1]);
});
