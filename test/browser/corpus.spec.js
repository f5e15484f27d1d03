import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CORPUS } from '../../scripts/corpus/location.js';
import { expect, test } from '../support/browser.js';
import { button, card, cards, follow, importOpml, refreshEnded } from '../support/flows.js';
import { articleOf, readPost, scrollerOf } from '../support/reading.js';

const FEEDS = join(CORPUS, 'feeds');
const read = (name) => readFileSync(join(FEEDS, name));
const labelsOf = (name) => JSON.parse(read('expected.json'))[name];

const FOLLOWED = {
  'Atom in EUC-JP': 'chardet-EUC-JP-atom.ycf.nanet.co.jp.xml',
  'Hebrew in windows-1255': 'chardet-windows-1255-hebrew-notes.co.il.7.xml',
  'JSON Feed': 'nnw-allthis.json',
};
const IMPORTED = ['chardet-Big5-ebao.us.xml', 'feeder-rdf_slashdot.xml', 'feeder-rss_morningpaper.xml'];

/** Serves a file's own bytes with no charset, so the app must work out the encoding. Returns its address. */
function serve(web, name, site = 'real') {
  web.override(site, '/feed', { type: 'application/xml', body: read(name) });
  return web.address(site, '/feed');
}

async function findAndRead(page, title) {
  await page.getByRole('searchbox').fill(title);
  await expect(card(page, title).first().getByTestId('match').first()).toBeVisible();
  await readPost(page, title);
  await expect(page.getByRole('heading', { name: title }).first()).toBeVisible();
  await expect(articleOf(page)).not.toContainText('\uFFFD');
  const overflow = await scrollerOf(page).evaluate((view) => view.scrollWidth - view.clientWidth);
  expect(overflow, 'sideways overflow').toBe(0);
}

test.skip(!existsSync(FEEDS), 'The corpus of real feeds is not on this computer.');

// Real posts name pictures on real sites.
test.beforeEach(async ({ context, consoleErrors }) => {
  consoleErrors.allow(/ERR_FAILED/);
  await context.route(
    ({ hostname }) => hostname !== '127.0.0.1' && !hostname.endsWith('.localhost'),
    (route) => route.abort(),
  );
});

for (const [kind, name] of Object.entries(FOLLOWED)) {
  test(`a real feed is followed and read: ${kind}`, async ({ page, web }) => {
    const { title, count, first } = labelsOf(name);
    await follow(page, serve(web, name));
    await expect(button(page, /Choose a folder/)).toHaveAccessibleName(
      `${title}, ${count} unread. Choose a folder or source`,
    );
    await findAndRead(page, first.title);
    await button(page, 'Back').click();
    await expect(button(page, new RegExp(`, ${count - 1} unread`))).toBeVisible();
  });
}

test('real feeds are imported together, and a post of each is found and read', async ({ page, web }) => {
  const outlines = IMPORTED.map(
    (name, index) => `<outline text="${name}" xmlUrl="${serve(web, name, `real${index}`)}"/>`,
  );
  await page.goto('/');
  await importOpml(page, `<opml version="2.0"><body>${outlines.join('')}</body></opml>`);
  await expect(cards(page).first()).toBeVisible();
  await refreshEnded(page);
  const total = IMPORTED.reduce((sum, name) => sum + labelsOf(name).count, 0);
  await expect(button(page, new RegExp(`^All posts, ${total} unread`))).toBeVisible();

  for (const name of IMPORTED) {
    await findAndRead(page, labelsOf(name).first.title);
    await button(page, 'Back').click();
  }
});
