import { expect, test } from '../support/browser.js';
import { button } from '../support/flows.js';
import { addresses, visit } from '../support/screenWalk.js';

const READ_NOTHING = /^\/(more|guide|add|weather|preview|save)(\/|$)/;
const IS_TAB = /^\/(today|feeds|saved|neighbourhood|people|discover)/;

/** After `holdReads()` the database answers nothing. `failReads()` then refuses all, until `mendReads()`. */
function installFaultyDisk() {
  const { postMessage } = Worker.prototype;
  const refuse = (worker, { id }) =>
    setTimeout(() => worker.onmessage({ data: { id, error: { message: 'disk I/O error' } } }));
  const pass = (worker, call) => postMessage.call(worker, call);
  const held = [];
  let handle = pass;
  Worker.prototype.postMessage = function (call) {
    handle(this, call);
  };
  window.holdReads = () => void (handle = (...call) => held.push(call));
  window.failReads = () => {
    handle = refuse;
    for (const call of held.splice(0)) refuse(...call);
  };
  window.mendReads = () => void (handle = pass);
}

test('every screen shows that it is loading, says when a read fails, and recovers on Retry', async ({
  page,
  web,
}) => {
  test.setTimeout(300_000);
  const paths = await addresses(page, web);
  await page.addInitScript(installFaultyDisk);
  await visit(page, '/more');

  for (const path of paths.filter((each) => !READ_NOTHING.test(each))) {
    await test.step(path, async () => {
      // A tab stays open once it has been shown, and would have nothing to read.
      if (IS_TAB.test(path)) await visit(page, '/more');
      await page.evaluate((address) => {
        window.holdReads();
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path);
      await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
      await page.evaluate(() => window.failReads());
      const failures = page.getByRole('heading', { name: "This couldn't be shown" });
      await expect(failures.first()).toBeVisible();

      await page.evaluate(() => window.mendReads());
      await expect(async () => {
        await button(page, 'Retry').first().press('Enter', { timeout: 500 });
        await expect(failures).toHaveCount(0, { timeout: 500 });
      }).toPass({ intervals: [0], timeout: 10_000 });
    });
  }
});
