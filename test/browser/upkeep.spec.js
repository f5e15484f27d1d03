import { start as startWeather } from '../../demo/services/weather.js';
import { expect, expectAccessible, test } from '../support/browser.js';
import { button, cards, follow, importSamples, openTab, refresh } from '../support/flows.js';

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
