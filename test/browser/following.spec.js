import { expect, expectAccessible, test } from '../support/browser.js';
import { rss } from '../support/feedSite.js';
import {
  button,
  card,
  cards,
  follow,
  importOpml,
  importSamples,
  openPost,
  refreshEnded,
  saveForLater,
  treeRows,
} from '../support/flows.js';

test('an invalid OPML file imports nothing', async ({ page }) => {
  await page.goto('/feeds');
  await importOpml(page, '<opml><body><outline xmlUrl="http://a.localhost/feed"/><outl');
  await expect(page.getByText(/Couldn't read this file/)).toBeVisible();
  await button(page, 'OK').click();
  await expect(page.getByText('Follow a site to begin')).toBeVisible();
});

test('a link only fills the field, and Add Source says what it found', async ({ page, web }) => {
  await page.goto(`/add?url=${encodeURIComponent(web.address('noticeboard'))}`);
  await expect(page.getByLabel('Address or topic')).toHaveValue(web.address('noticeboard'));
  expect(web.requests).toEqual([]);
  await button(page, 'Find feed').click();
  await expect(page.getByText('No feed here — watch page instead?')).toBeVisible();
  await button(page, 'Watch page').click();
  await expect(page.getByText('Watching this page')).toBeVisible();

  await follow(page, web.address('marsh'));
  await page.goto(`/add?url=${encodeURIComponent(web.address('marsh', '/posts/tide-tables'))}`);
  await button(page, 'Find feed').click();
  await expect(page.getByText('You already follow this site.')).toBeVisible();

  await page.getByLabel('Address or topic').fill('https://nowhere.example/');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText("Couldn't reach nowhere.example.");
});

test('a source is renamed, moved, re-addressed and unfollowed, keeping its saved post', async ({
  page,
  web,
}) => {
  const description = { name: 'ann', format: 'rss', posts: [{ title: 'Keep me' }, { title: 'Drop me' }] };
  await follow(page, web.addBlog(description).url);
  await saveForLater(page, 'Keep me');
  await button(page, 'Edit source').click();

  await button(page, /^Rename/).click();
  await page.getByLabel('Name', { exact: true }).fill('Renamed');
  await page.keyboard.press('Enter');
  await button(page, /^Move to folder/).click();
  await button(page, 'New folder').click();
  await page.getByLabel('Folder name').fill('Friends');
  await button(page, 'Create').click();
  await expect(button(page, /^Move to folder/)).toContainText('Friends');

  const moved = web.addBlog({ ...description, name: 'moved' });
  await button(page, /^Change feed address/).click();
  await page.getByLabel('Feed address', { exact: true }).fill(web.address('noticeboard'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('There is no feed at this address.');
  await page.getByLabel('Feed address', { exact: true }).fill(moved.url);
  await page.keyboard.press('Enter');
  await expect(button(page, /^Change feed address/)).toContainText(moved.feedUrl);

  await button(page, 'Unfollow').click();
  await expectAccessible(page);
  await button(page, 'Unfollow and keep saved items').click();
  await expect(page.getByText('Follow a site to begin')).toBeVisible();
  await page.goto('/saved');
  await expect(cards(page)).toHaveText([/Renamed.*Keep me/s]);
});

test('folders are renamed, reordered, nested and deleted', async ({ page }) => {
  await page.goto('/sources');
  for (const name of ['One', 'Two', 'Three']) {
    await button(page, 'New folder').click();
    await page.getByLabel('Folder name').fill(name);
    await page.keyboard.press('Enter');
    await expect(button(page, name)).toBeVisible();
  }
  const act = async (folder, action) => {
    await button(page, folder).click();
    await button(page, action).click();
  };
  await act('Two', 'Move up');
  await act('Three', 'Move to folder');
  await page.getByRole('dialog').getByRole('button', { name: 'Two' }).click();
  await act('One', 'Rename');
  await page.getByLabel('Folder name').fill('First');
  await page.keyboard.press('Enter');
  await expect.poll(() => treeRows(page)).toEqual(['1 Two', '2 Three', '1 First']);
  await act('Two', 'Delete');
  await button(page, 'Delete folder').click();
  await expect.poll(async () => (await treeRows(page)).sort()).toEqual(['1 First', '1 Three']);
});

test('among many sources, one is found by name, and Back closes the sheet', async ({ page, web }) => {
  web.addSite('many', (request, response, { pathname }) => ({
    body: rss([{ title: `Post at ${pathname}` }]),
  }));
  const outlines = Array.from(
    { length: 60 },
    (_, n) => `<outline text="Café ${n}." xmlUrl="${web.address('many', `/${n}`)}"/>`,
  );
  await page.goto('/');
  await importOpml(page, `<opml><body>${outlines.join('')}</body></opml>`);
  await button(page, /60 unread/).click();
  await expect(button(page, 'Show more (10 left)')).toBeAttached();
  await page.getByLabel('Find a source').fill('cafe 57');
  await button(page, /Café 57/).click();
  await expect(cards(page)).toHaveText([/Post at \/57/]);

  await button(page, /Choose a folder/).click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Back, Forward and reload keep their place', async ({ page, web }) => {
  await importSamples(page, web);
  await openPost(page, 'The geese are back');
  await expect(page).toHaveURL(/\/post\//);
  await page.goBack();
  await expect(card(page, 'The geese are back')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'The geese are back' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/feeds$/);
  await refreshEnded(page);
});

test('a second tab takes over, and the first takes it back with nothing lost', async ({
  page,
  context,
  web,
}) => {
  await follow(page, web.address('marsh'));
  const second = await context.newPage();
  await follow(second, web.address('crumb'));
  await button(page, 'Use here').click();
  await button(page, /Choose a folder/).click();
  await expect(page.getByRole('listitem')).toHaveCount(2);
});
