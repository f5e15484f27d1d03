import { test, expect } from '../support/browser.js';
import * as f from '../support/flows.js';
test('dbg', async ({ page, web }) => {
  await f.follow(
    page,
    web.addBlog({
      name: 'ann',
      format: 'rss',
      posts: Array.from({ length: 20 }, (_, n) => ({ title: `Post ${n}.`, hoursAgo: n + 1 })),
    }).url,
  );
  for (const on of [false, true]) {
    await page.goto('/settings');
    if (on) await page.getByRole('switch', { name: 'Mark read on scroll' }).click();
    await f.openTab(page, 'Feeds');
    await page.waitForTimeout(2500);
    console.log(
      on,
      await f.cards(page).count(),
      await page.evaluate(async () => {
        const el = document.querySelector('article');
        let k = Object.keys(el).find((k) => k.startsWith('__reactFiber'));
        let n = el[k];
        while (n && !n.stateNode?._scrollMetrics) n = n.return;
        const s = n.stateNode;
        const idle = await Promise.race([
          new Promise((r) => requestIdleCallback(() => r('idle'))),
          new Promise((r) => setTimeout(r, 2000, 'noidle')),
        ]);
        return JSON.stringify([
          idle,
          s._scrollMetrics,
          s.state,
          !!s._updateCellsToRenderBatcher._taskHandle,
          s._highestMeasuredFrameIndex,
        ]);
      }),
    );
  }
});
