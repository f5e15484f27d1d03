import { PALETTES } from '../../src/theme/tokens.js';
import { expect, expectAccessible, PHONE, TABLET, test } from '../support/browser.js';
import { routePaths } from '../support/data/dataInBrowser.js';
import { button, card, importSamples, openPost } from '../support/flows.js';

const SAVED_TABS = ['highlights', 'notes', 'likes', 'recent'].map((tab) => `/saved?tab=${tab}`);

/** Follows the samples, reads and saves a post, and gives the address of every screen. */
async function addresses(page, web) {
  await importSamples(page, web);
  await card(page, 'The geese are back').getByRole('button', { name: 'Post actions' }).click();
  await button(page, 'Save for later').click();
  await openPost(page, 'The geese are back');
  await page.waitForURL(/\/post\//);
  const post = page.url().split('/').at(-1);
  const source = post.split('-')[0];
  const ids = { source, person: source, guide: 'feeds' };
  const paths = routePaths().flatMap(
    (path) =>
      /\((.+)\)/
        .exec(path)?.[1]
        .split('|')
        .map((word) => `/${word}`) ?? path,
  );
  return [...paths.map((path) => path.replace(/:\w+\??/g, ids[path.split('/')[1]] ?? post)), ...SAVED_TABS];
}

async function visit(page, path) {
  await page.goto(path);
  await expect(page.getByRole('heading').or(page.getByRole('article')).first(), path).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' }), path).toHaveCount(0);
  await expect(page.getByText("This couldn't be shown"), path).toBeHidden();
}

async function chooseTheme(page, name) {
  await page.goto('/settings');
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

// The colours of whatever covers a tenth of the window or more.
function groundColours() {
  const large = [...document.querySelectorAll('#root *')].filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return (
      width * height > (innerWidth * innerHeight) / 10 &&
      element.checkVisibility({ visibilityProperty: true })
    );
  });
  const hex = (colour) =>
    `#${colour
      .match(/\d+/g)
      .map((part) => Number(part).toString(16).padStart(2, '0'))
      .join('')}`;
  const opaque = large
    .map((element) => getComputedStyle(element).backgroundColor)
    .filter((colour) => colour.startsWith('rgb('));
  return [...new Set(opaque.map((colour) => hex(colour).toUpperCase()))];
}

// Text that runs off the side of the window, unless it is in something that scrolls sideways.
function textOffTheSide() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('#root *')]
    .filter((element) => element.childElementCount === 0 && element.textContent.trim())
    .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !scrollsSideways(element))
    .filter((element) => element.offsetWidth > 0 && getComputedStyle(element).display !== 'inline')
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
}

const WALKS = [
  ['acceptance 10: sepia applies on every screen, each of which passes axe', 'Sepia', PHONE],
  ['every screen is dark in the dark theme, and passes axe on a tablet', 'Dark', TABLET],
];

for (const [title, theme, size] of WALKS) {
  test(title, async ({ page, web }) => {
    test.setTimeout(600_000);
    const paths = await addresses(page, web);
    await page.setViewportSize(size);
    await chooseTheme(page, theme);
    const palette = Object.values(PALETTES[theme.toLowerCase()]);
    for (const path of paths) {
      await test.step(path, async () => {
        await visit(page, path);
        expect.soft(palette, path).toEqual(expect.arrayContaining(await page.evaluate(groundColours)));
        await expectAccessible(page);
      });
    }
  });
}

test('at text size 28 nothing runs off any screen, and each passes axe in the light theme', async ({
  page,
  web,
}) => {
  test.setTimeout(600_000);
  const paths = await addresses(page, web);
  await page.goto('/settings');
  for (let size = 18; size < 28; size += 1) await button(page, 'Increase text size').click();
  await expect(button(page, 'Increase text size')).toBeDisabled();
  for (const path of paths) {
    await test.step(path, async () => {
      await visit(page, path);
      expect.soft(await page.evaluate(textOffTheSide), path).toEqual([]);
      await expectAccessible(page);
    });
  }
});

test('following, reading and a menu work by keyboard alone', async ({ page, web }) => {
  async function tabTo(target) {
    await expect(target).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(target).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0] });
  }
  await page.goto('/');
  await tabTo(button(page, 'Paste address'));
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Address or topic')).toBeFocused();
  await page.keyboard.type(`${web.address('marsh')}\n`);
  await tabTo(button(page, 'Follow'));
  await page.keyboard.press('Enter');

  const geese = card(page, 'The geese are back');
  await tabTo(geese.getByRole('button', { name: 'Post actions' }));
  await page.keyboard.press('Space');
  await tabTo(button(page, 'Save for later'));
  await page.keyboard.press('Enter');
  await expect(geese.getByRole('img', { name: 'Saved' })).toBeVisible();
  await tabTo(geese.getByRole('link'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'The geese are back' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/feeds/);
});
