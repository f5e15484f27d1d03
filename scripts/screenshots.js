// Takes the README's screenshots from the demo's sample sites.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { withBrowser } from '../bench/support/browser.js';
import { start as startWeather } from '../demo/services/weather.js';
import { startSampleWeb } from '../demo/web.js';
import { button, importSamples, openPost } from '../test/support/flows.js';
import { DESKTOP } from '../test/support/screenSizes.js';
import { ROOT } from './support/project.js';

const FOLDER = join(ROOT, 'docs/screenshots');
const SETTLE_MS = 1500;

mkdirSync(FOLDER, { recursive: true });
const web = await startSampleWeb();

await withBrowser(async (page) => {
  async function shoot(name) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(FOLDER, `${name}.png`) });
  }
  async function chooseTheme(name) {
    await page.goto('/settings');
    await page.getByRole('radio', { name }).click();
  }

  await importSamples(page, web);
  await page.goto('/weather');
  await page.getByLabel('Server address').fill(startWeather({ web }).address);
  await button(page, 'Type a city').click();
  await page.getByLabel('City').fill('Norwich');
  await button(page, /^Norwich/)
    .first()
    .click();
  await button(page, 'Turn off weather').waitFor();

  await page.goto('/today');
  await shoot('today');
  await page.goto('/feeds');
  await shoot('feeds');

  await chooseTheme('Dark');
  await page.goto('/neighbourhood');
  await shoot('neighbourhood');

  await chooseTheme('Sepia');
  await page.goto('/feeds');
  await openPost(page, 'The geese are back');
  await shoot('reader');

  await chooseTheme('Light');
  await page.setViewportSize(DESKTOP);
  await page.goto('/feeds');
  await openPost(page, 'Marmalade is a way');
  await shoot('tablet');
});
await web.close();
