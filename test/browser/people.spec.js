import { expect, expectAccessible, TABLET, test } from '../support/browser.js';
import { button, card, cards, follow, importSamples, openTab } from '../support/flows.js';

const link = (page, name) => page.getByRole('link', { name });
const part = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const NOTE = 'Three blogs to make one breakfast';

async function fromMenu(page, text, action) {
  await card(page, text).getByRole('button', { name: 'Post actions' }).click();
  await button(page, action).click();
}

test('with no one followed, each segment says what to do', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'People');
  await expect(page.getByText('Your neighbourhood is empty')).toBeVisible();
  await expect(page).toHaveURL('/neighbourhood');
  await page.goto('/people');
  await button(page, 'Discover blogs').click();
  await expect(page).toHaveURL('/discover');
  await expect(page.getByText('Nothing to suggest yet')).toBeVisible();
  await expectAccessible(page);
});

test('People leaves out media, and a Person has posts, partners, links, a blogroll, an email and an override', async ({
  page,
  web,
}) => {
  await importSamples(page, web);
  await page.goto('/people');
  await expect(link(page, /\(sample\)/)).toHaveCount(6);
  await expect(link(page, /Ada Marsh/).locator('img')).toHaveAttribute('src', web.blogs.marsh.avatarUrl);
  await expectAccessible(page);

  await link(page, /Ada Marsh/).click();
  await expect(cards(page)).toHaveCount(web.blogs.marsh.posts.length);
  await expectAccessible(page);
  await part(page, 'Talks with');
  await expect(link(page, /Ines Okafor/)).toContainText('1 link to them · 1 link from them');

  await part(page, 'Links to');
  await button(page, /^Follow letterpress/).click();
  await expect(link(page, /Wrong Fount/)).toContainText('Following');
  await part(page, 'Blogroll');
  await button(page, /^Follow Rights of Way/).click();
  await expect(link(page, /Following/)).toHaveCount(4);
  await expectAccessible(page);

  await part(page, 'Posts');
  await button(page, /ada@marsh.example/).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('ada at home');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'not an email address' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email address' }).fill('Ada <ada@home.example>');
  await button(page, 'Save').click();
  await expect(button(page, /, ada@home.example/)).toBeVisible();

  await page.getByRole('radio', { name: 'Media' }).click();
  await button(page, 'Back').click();
  await expect(link(page, /\(sample\)/)).toHaveCount(7);
  await expect(link(page, /Ada Marsh/)).toBeHidden();
});

test('a blogroll that cannot be read says why, and can be looked for again', async ({ page, web }) => {
  const undo = web.override('marsh', '/blogroll.opml', { status: 500 });
  await follow(page, web.blogs.marsh.url);
  await page.goto('/people');
  await link(page, /Ada Marsh/).click();
  await part(page, 'Blogroll');
  await expect(page.getByText("The site's server has a fault (500).")).toBeVisible();
  undo();
  await button(page, 'Look again').click();
  await expect(button(page, /^Follow /)).toHaveCount(4);
});

test("Neighbourhood shows people's posts newest first, short ones whole, with Like and Reply", async ({
  page,
  web,
}) => {
  await importSamples(page, web);
  await page.goto('/neighbourhood');
  await expect(cards(page).nth(0)).toContainText(NOTE);
  await expect(cards(page).nth(1)).toContainText('Marmalade');
  await expect(card(page, 'Saltby ferry')).toHaveCount(0);
  await expectAccessible(page);

  await card(page, NOTE).getByRole('button', { name: 'Like' }).click();
  await expect(card(page, NOTE).getByRole('button', { name: 'Liked' })).toBeVisible();

  await page.setViewportSize(TABLET);
  await link(page, /Marmalade/).click();
  await expect(page.getByRole('heading', { name: 'For six jars' })).toBeVisible();
  await card(page, NOTE).getByRole('button', { name: 'Reply' }).click();
  await expect(page).toHaveURL(/\/accounts/);
});

test('Neighbourhood goes on loading to its oldest post', async ({ page, web }) => {
  const posts = Array.from({ length: 70 }, (_, n) => ({ html: `<p>Note ${n}.</p>` }));
  await follow(page, web.addBlog({ name: 'ann', author: 'Ann', posts }).url);
  await page.goto('/neighbourhood');
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(card(page, 'Note 69.')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('Hide, and Block by way of Report, take posts away until Settings restores them', async ({
  page,
  web,
}) => {
  await importSamples(page, web);
  await page.goto('/neighbourhood');
  await fromMenu(page, NOTE, /^Hide/);
  await expect(cards(page).first()).toContainText('Marmalade');
  await fromMenu(page, 'Marmalade', 'Report');
  await expect(page.getByRole('heading', { name: 'There is no one to report to' })).toBeVisible();
  await button(page, 'Block').click();
  await expect(cards(page).first()).toContainText('The geese are back');
  await expect(card(page, 'Crumb & Crust')).toHaveCount(0);

  await page.goto('/settings');
  await button(page, /^Hidden and blocked/).click();
  await button(page, /^Unblock Crumb/).click();
  await expectAccessible(page);
  await button(page, /^Restore Took/).click();
  await expect(button(page, /^(Restore|Unblock)/)).toHaveCount(0);
  await openTab(page, 'People');
  await expect(cards(page).nth(0)).toContainText(NOTE);
  await expect(cards(page).nth(1)).toContainText('Marmalade');
});
