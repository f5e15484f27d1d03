import { start as startWeather } from '../../demo/services/weather.js';
import { expect, expectAccessible, test } from '../support/browser.js';
import { button, card, cards, follow, importSamples, openTab, refresh } from '../support/flows.js';

test('acceptance 6: a muted word hides posts from every list', async ({ page, web }) => {
  const posts = [
    { title: 'Crypto winter' },
    { title: 'Gardens', html: '<p>No Crypto here.</p>' },
    { title: 'Birds' },
  ];
  await follow(page, web.addBlog({ name: 'ann', author: 'Ann', format: 'rss', posts }).url);
  await card(page, 'Crypto winter').getByRole('button', { name: 'Post actions' }).click();
  await button(page, 'Save for later').click();

  await page.goto('/rules');
  await page.getByLabel('Word to mute').fill('crypto');
  await button(page, 'Mute').click();
  await expect(page.getByText('Hides 2 posts')).toBeVisible();
  await expectAccessible(page);

  for (const path of ['/feeds', '/today', '/neighbourhood']) {
    await page.goto(path);
    await expect(cards(page)).toHaveText([/Birds/]);
  }
  await page.goto('/feeds');
  await expect(button(page, /1 unread/)).toBeVisible();
  await page.getByRole('searchbox').fill('gardens');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await openTab(page, 'Saved');
  await expect(page.getByText('Muted words hide 1 post')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
  await button(page, 'Show').click();
  await expect(cards(page)).toHaveText([/Crypto winter/]);

  await page.goto('/rules');
  await button(page, 'Remove crypto').click();
  await openTab(page, 'Feeds');
  await expect(cards(page)).toHaveCount(3);
});

test('acceptance 7: three failed fetches make a source broken, and its new feed is offered', async ({
  page,
  web,
}) => {
  const description = { name: 'ann', title: 'Sample Ann', format: 'rss', posts: [{ title: 'Hello' }] };
  await follow(page, web.addBlog(description).url);
  const moved = web.addBlog({ ...description, feedPath: '/elsewhere.xml' });
  for (let attempt = 0; attempt < 3; attempt += 1) await refresh(page, web);

  await page.goto('/health');
  await expect(page.getByRole('heading', { name: 'Broken' })).toBeVisible();
  await expect(page.getByText('Nothing is at this address (404).')).toBeVisible();
  await button(page, 'Retry Sample Ann').click();
  await expect(page.getByRole('alert')).toHaveText('It still fails.');
  await expect(page.getByText(moved.feedUrl)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use the new feed').click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test('Today puts people first, and shows the weather of a typed city when location is refused', async ({
  page,
  context,
  web,
}) => {
  await importSamples(page, web);
  await openTab(page, 'Today');
  await expect(page.getByRole('timer')).toHaveText(/\d:\d\d/);
  await expect(cards(page).first()).toContainText('Marsh Notes');
  await expect(cards(page).nth(1)).toContainText('Crumb');

  await context.grantPermissions([]);
  await page.goto('/weather');
  await page.getByLabel('Server address').fill(startWeather({ web }).address);
  await button(page, 'Use my location').click();
  await page.getByLabel('City').fill('reykjav');
  await button(page, /^Reykjavík/).click();
  await expect(button(page, 'Turn off weather')).toBeVisible();
  await openTab(page, 'Today');
  await expect(page.getByText('12°C')).toBeVisible();
  await expectAccessible(page);

  web.override('weather', '*', () => {});
  await page.reload();
  await expect(cards(page).first()).toBeVisible();
  await expect(page.getByText('12°C')).toBeHidden();
});

test('the weather server learns a rounded location', async ({ page, context, web }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.85837, longitude: 2.29448 });
  await page.goto('/weather');
  await page.getByLabel('Server address').fill(startWeather({ web }).address);
  await button(page, 'Use my location').click();
  await expect(page.getByText('Near this device')).toBeVisible();
  expect(web.requests[0].path).toContain('latitude=48.9&longitude=2.3&');
});

test('a keyword alert raises one notification, which opens the post', async ({ page, web }) => {
  await page.addInitScript(() => {
    window.raised = [];
    window.Notification = class extends EventTarget {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title) {
        super();
        window.raised.push(Object.assign(this, { title, close() {} }));
      }
    };
  });
  const blog = web.addBlog({ name: 'ann', format: 'rss', posts: [{ title: 'Old heron', hoursAgo: 9 }] });
  await follow(page, blog.url);
  await page.goto('/rules');
  await page.getByLabel('Alert keyword').fill('heron');
  await button(page, 'Add alert').click();
  await expect(button(page, 'Remove heron')).toBeVisible();
  blog.addPost({ title: 'A heron returns' });
  await openTab(page, 'Feeds');
  await refresh(page, web);
  await expect
    .poll(() => page.evaluate(() => window.raised.map(({ title }) => title)))
    .toEqual(['A new post mentions “heron”']);
  await page.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(page.getByRole('heading', { name: 'A heron returns' })).toBeVisible();
});

test('Settings shows the storage used, and clears old read posts', async ({ page, web }) => {
  const posts = Array.from({ length: 14 }, (_, n) => ({ title: `Post ${n}`, hoursAgo: 1000 + n }));
  await follow(page, web.addBlog({ name: 'ann', format: 'rss', posts }).url);
  await button(page, 'Mark all read').click();
  await expect(button(page, /0 unread/)).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText('14 posts')).toBeVisible();
  await button(page, /^Clear old read posts/).click();
  await button(page, 'Older than a month').click();
  await button(page, 'Clear').click();
  await expect(page.getByText('10 posts')).toBeVisible();
});
