import { expect, expectAccessible, test } from '../support/browser.js';

test('a second tab takes over, and the first takes the library back with its changes', async ({
  page,
  context,
  web,
}) => {
  const blog = web.addBlog({
    name: 'ann',
    title: 'Ann',
    posts: [{ slug: 'kept', title: 'A kept post', html: '<p>Hi</p>' }],
  });
  const useHere = (tab) => tab.getByRole('button', { name: 'Use here' });
  await page.goto('/feeds');
  await expect(page.getByRole('button', { name: 'Paste address' })).toBeVisible();

  const second = await context.newPage();
  await second.goto(`/add?url=${encodeURIComponent(blog.url)}`);
  await expect(useHere(page)).toBeVisible();
  await expectAccessible(page);
  await second.getByRole('button', { name: 'Find feed' }).click();
  await second.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(second).toHaveURL(/\/feeds/);

  await useHere(page).click();
  await expect(page.getByText('A kept post')).toBeVisible();
  await expect(useHere(second)).toBeVisible();
});
