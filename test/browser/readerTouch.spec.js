import { PICTURE_FILES } from '../../demo/pictures/index.js';
import { figure } from '../../demo/samples/parts.js';
import { expect, test } from '../support/browser.js';
import { button, drag } from '../support/flows.js';
import { articleOf, readSample } from '../support/reading.js';

async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

test('holding a link offers its actions and does not follow it', async ({ page, web, context }) => {
  await readSample(page, web, { html: `<p><a href="${web.blogs.marsh.url}">Ada’s notes</a></p>` });
  const { x, y } = await articleOf(page).getByRole('link').boundingBox();
  const touch = await fingersOn(page);
  await touch('touchStart', { x: x + 20, y: y + 10 });
  await expect(button(page, 'Copy link')).toBeVisible();
  await touch('touchEnd');
  await button(page, 'Save for later').click();
  await expect(button(page, 'Copy link')).toBeHidden();
  expect(context.pages()).toHaveLength(1);
});

test('a picture is put away by a drag, and zoomed by a pinch', async ({ page, web }) => {
  await readSample(page, web, { html: figure('marsh', 'The marsh') }, { files: PICTURE_FILES });
  const zoomed = page.getByRole('dialog').getByRole('img', { name: 'The marsh' });
  await articleOf(page).locator('.picture').tap();
  await expect(zoomed).toBeVisible();
  await drag(page, { x: 200, y: 400 }, { x: 200, y: 650 });
  await expect(zoomed).toBeHidden();

  await articleOf(page).locator('.picture').click();
  await expect(zoomed).toBeVisible();
  const touch = await fingersOn(page);
  const apart = (gap) => [-1, 1].map((side, id) => ({ x: 195 + side * gap, y: 420, id }));
  await touch('touchStart', ...apart(40));
  for (const gap of [60, 80, 100, 120, 140]) await touch('touchMove', ...apart(gap));
  await touch('touchEnd');
  await expect.poll(async () => (await zoomed.boundingBox()).width).toBeGreaterThan(600);
});
