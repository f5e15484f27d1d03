import { expect, expectAccessible, test } from '../support/browser.js';
import { button, card, cards, follow, importSamples, openPost } from '../support/flows.js';

const replies = (page) => page.getByRole('region', { name: 'Replies from other blogs' });

for (const first of ['the original', 'the answer']) {
  test(`acceptance 3: a post that links to another shows under it, when ${first} arrives first`, async ({
    page,
    web,
  }) => {
    const bea = web.addBlog({ name: 'bea', author: 'Bea', posts: [{ title: 'On hedges', hoursAgo: 9 }] });
    const html = `<p>I disagree with <a href="${bea.posts[0].url}/?utm_source=rss#top">Bea</a>.</p>`;
    const ann = web.addBlog({
      name: 'ann',
      author: 'Ann',
      format: 'atom',
      posts: [{ title: 'On walls', html }],
    });
    for (const blog of first === 'the original' ? [bea, ann] : [ann, bea]) await follow(page, blog.url);

    await page.goto('/feeds');
    await expect(card(page, 'On hedges')).toContainText('1 reply');
    await expect(card(page, 'On walls')).not.toContainText('reply');
    await openPost(page, 'On hedges');
    await replies(page)
      .getByRole('link', { name: /Ann.*On walls/ })
      .click();

    await expect(page.getByRole('heading', { name: 'On walls' })).toBeVisible();
    await page.getByRole('link', { name: /In reply to Bea/ }).click();
    await expect(page.getByRole('heading', { name: 'On hedges' })).toBeVisible();
  });
}

test('the sample blogs like and answer one another, and the chain opens as one thread', async ({
  page,
  web,
}) => {
  await importSamples(page, web);
  await page.goto('/people');
  await page.getByRole('link', { name: /Ada Marsh/ }).click();
  await openPost(page, 'What the tide tables leave out');
  await expect(replies(page)).toContainText('Liked by Ines Okafor, 森 はるか');
  await expect(replies(page).getByRole('heading')).toHaveText('1 reply');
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
