import { DESKTOP, expect, TABLET, test } from '../support/browser.js';
import { button, card, cards, importSamples, openTab } from '../support/flows.js';
import { articleOf, readPost, scrollerOf } from '../support/reading.js';

const GEESE = 'The geese are back';
const title = (page) => scrollerOf(page).getByRole('heading').first();
const folder = (page, name) =>
  page.getByRole('listitem').getByRole('button', { name: new RegExp(`^${name}`) });

test.beforeEach(({ page, web }) => importSamples(page, web));

test('the browser’s Back closes the post beside the list, and Forward opens it again', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await readPost(page, 'Marmalade is');
  await readPost(page, GEESE);
  await expect(title(page)).toHaveText(GEESE);
  await page.goBack();
  await expect(articleOf(page)).toBeHidden();
  await expect(page).toHaveURL(/\/feeds$/);
  await page.goForward();
  await expect(title(page)).toHaveText(GEESE);

  await test.step('a screen opened from the post returns to it', async () => {
    await button(page, 'Reply').click();
    await expect(page).toHaveURL(/\/accounts/);
    await page.goBack();
    await expect(title(page)).toHaveText(GEESE);
  });

  await test.step('the post’s own Back leaves no entry behind', async () => {
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/\/feeds$/);
    await page.goBack();
    await expect(page).toHaveURL(/\/today$/);
  });
});

test('a reload inside a post keeps next, previous and the list that it came from', async ({ page }) => {
  await openTab(page, 'Today');
  await readPost(page, GEESE);
  await page.waitForURL(/\/post\//);
  await button(page, 'Next post').click();
  await expect(title(page)).not.toHaveText(GEESE);
  await page.reload();
  // Today lists only unread posts, so it no longer holds this one.
  await button(page, 'Previous post').click();
  await expect(title(page)).toHaveText(GEESE);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/today$/);
});

test('another folder closes the post, and j enters a list that lacks the open one', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await readPost(page, GEESE);
  await folder(page, 'News').click();
  await expect(articleOf(page)).toBeHidden();
  await expect(page).toHaveURL(/\/feeds\?folder=\w+$/);

  await button(page, /^All posts \d/).click();
  await readPost(page, GEESE);
  await page.getByRole('searchbox').fill('best telescope');
  await expect(cards(page)).toHaveCount(1);
  await page.getByRole('searchbox').blur();
  await page.keyboard.press('j');
  await expect(title(page)).toHaveText(/^The best telescope/);
});

test('the keyboard’s focus returns to what opened a post or a screen', async ({ page }) => {
  async function expectFocusBack(link, opened) {
    await link.press('Enter');
    await expect(opened).toBeVisible();
    await button(page, 'Back').press('Enter');
    await expect(link).toBeFocused();
  }
  await expectFocusBack(card(page, GEESE).getByRole('link'), articleOf(page));
  await page.setViewportSize(TABLET);
  await expectFocusBack(card(page, 'Marmalade is').getByRole('link'), articleOf(page));
  await openTab(page, 'More');
  await expectFocusBack(page.getByRole('link', { name: 'Rules' }), page.getByLabel('Word to mute'));
});

test('the tree unfolds to the source shown, and gives way to the reader at large text', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await button(page, 'Collapse Blogs').click();
  await card(page, GEESE).getByRole('button', { name: 'Post actions' }).click();
  await button(page, /^All posts from/).click();
  await expect(folder(page, 'Marsh Notes')).toHaveAttribute('aria-current', 'true');

  await page.goto('/settings');
  for (let size = 18; size < 28; size += 1) await button(page, 'Increase text size').click();
  await openTab(page, 'Feeds');
  await readPost(page, GEESE);
  expect((await scrollerOf(page).boundingBox()).width).toBeGreaterThan(DESKTOP.width / 2);
});

test('a card and the reader lead to the post’s source', async ({ page }) => {
  await card(page, GEESE).getByRole('button', { name: 'Post actions' }).click();
  await button(page, 'All posts from Marsh Notes (sample)').click();
  await expect(button(page, /^Marsh Notes.*Choose a folder/)).toBeVisible();
  await readPost(page, GEESE);
  await page.getByRole('link', { name: /^Marsh Notes.*min read/ }).click();
  await expect(page.getByRole('heading', { name: 'Ada Marsh' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText(GEESE);
});
