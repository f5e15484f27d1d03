import { execFileSync } from 'node:child_process';
import which from 'which';
import { expect, expectAccessible, test } from '../support/browser.js';
import { button, cards, importSamples, openTab } from '../support/flows.js';

test.use({ timezoneId: 'America/New_York' });

const DAY = 86_400_000;
const dateIn = (days) =>
  new Date(Date.now() + days * DAY).toLocaleDateString('en-CA', { timeZone: 'America/New_York' });

async function setClock(page, days, time) {
  await page.clock.setFixedTime(await page.evaluate((text) => Date.parse(text), `${dateIn(days)}T${time}`));
}

/** Opens the first posts in Feeds, and resolves to their titles. */
async function readPosts(page, count) {
  const titles = [];
  await openTab(page, 'Feeds');
  for (let index = 0; index < count; index += 1) {
    await cards(page)
      .filter({ has: page.locator('img') })
      .nth(index)
      .getByRole('link')
      .click();
    await expect(page.locator('.article:visible .words:not(:empty)')).toBeAttached();
    titles.push(await page.getByRole('heading', { level: 1 }).filter({ visible: true }).first().innerText());
    await button(page, 'Back').click();
  }
  return titles;
}

test('acceptance 12: three articles read yesterday are in the paper from 06:00', async ({
  page,
  web,
}, testInfo) => {
  await importSamples(page, web);
  await setClock(page, 1, '21:00');
  const titles = await readPosts(page, 3);

  await setClock(page, 2, '05:59');
  await page.goto('/paper');
  await expect(page.getByRole('heading', { name: /^No articles were read on/ })).toBeVisible();
  await expect(button(page, 'Print')).toBeDisabled();

  await setClock(page, 2, '06:00');
  await expect(cards(page)).toHaveCount(3);
  await page.reload();
  await expect(cards(page)).toHaveCount(3);
  expect((await cards(page).getByRole('heading').allInnerTexts()).sort()).toEqual([...titles].sort());
  await expect(cards(page).locator('img')).toHaveCount(3);
  await expectAccessible(page);

  await page.evaluate(() => void (window.print = () => (window.askedToPrint = true)));
  await button(page, 'Print').click();
  await page.waitForFunction(() => window.askedToPrint);
  await expect(page.locator('#printed img')).toHaveCount(3);
  const path = testInfo.outputPath('paper.pdf');
  const pdf = await page.pdf({ path, format: 'A4' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  await expect(page.locator('#printed')).toHaveCount(0);
  if (which.sync('pdftotext', { nothrow: true })) {
    const printed = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
    expect(printed).toMatch(/^The Morning Paper\n.*3 articles read on/s);
    expect(printed).not.toMatch(/^(Print|Feeds|Saved)$/m);
  }

  await setClock(page, 3, '05:59');
  await page.reload();
  await expect(cards(page)).toHaveCount(3);
});

test('Today shows the streak, which leads to the year', async ({ page, web }) => {
  await importSamples(page, web);
  await expect(page.getByText('No streak')).toBeVisible();
  await readPosts(page, 2);
  await openTab(page, 'Today');
  await page.getByRole('link', { name: /1-day streak/ }).click();
  await expect(page.getByRole('group', { name: 'Articles read: 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Longest streak: 1 day' })).toBeVisible();
  await expectAccessible(page);
});
