import { expect, expectAccessible, test } from '../support/browser.js';
import { blogReplies, button, cards, importSamples, openPost } from '../support/flows.js';

test('the sample blogs like and answer one another, and the chain opens as one thread', async ({
  page,
  web,
}) => {
  await importSamples(page, web);
  await page.goto('/people');
  await page.getByRole('link', { name: /Ada Marsh/ }).click();
  await openPost(page, 'What the tide tables leave out');
  await expect(blogReplies(page)).toContainText('Liked by Ines Okafor, 森 はるか');
  await expect(blogReplies(page).getByRole('heading')).toHaveText('1 reply');
  await expectAccessible(page);

  await button(page, 'Open thread').click();
  await expect(cards(page)).toContainText([
    'What the tide tables leave out',
    'A tide clock that knows',
    'Baking by the tide',
    'شیرین کاویانی',
    'Three blogs to make one breakfast',
  ]);
  await expectAccessible(page);
  await page.reload();
  await expect(cards(page)).toHaveCount(5);
});
