import { expect, test } from '../support/browser.js';

test('markup that reaches the page cannot run a script or fetch from a site', async ({
  page,
  web,
  consoleErrors,
}) => {
  consoleErrors.allow(/Content Security Policy/);
  await page.goto('/');
  const blocked = await page.evaluate(async (site) => {
    const directives = [];
    const both = new Promise((resolve) => {
      document.addEventListener('securitypolicyviolation', ({ effectiveDirective }) => {
        if (directives.push(effectiveDirective) === 2) resolve();
      });
    });
    document.body.append(Object.assign(document.createElement('script'), { text: 'window.ran = true' }));
    await fetch(site).catch(() => {});
    await both;
    return { directives: directives.sort(), ran: Boolean(window.ran) };
  }, web.address('marsh'));

  expect(blocked).toEqual({ directives: ['connect-src', 'script-src-elem'], ran: false });
  expect(web.requests).toEqual([]);
});

test("a site's image loads with no cookie or referrer", async ({ page, context, web }) => {
  web.addSite('', () => ({ type: 'image/svg+xml', body: '<svg xmlns="http://www.w3.org/2000/svg"/>' }));
  const address = web.address('', '/picture.svg');
  await context.addCookies([
    { name: 'id', value: '7', domain: 'localhost', path: '/', sameSite: 'None', secure: true },
  ]);
  await page.goto('/');
  await page.evaluate((src) => Object.assign(new Image(), { src }).decode(), address);
  await page.goto(address);

  const [fromApp, fromVisit] = web.requests.map(({ headers }) => headers);
  expect(fromApp.cookie).toBeUndefined();
  expect(fromApp.referer).toBeUndefined();
  expect(fromVisit.cookie).toBe('id=7');
});

test('localhost leads to the one origin that holds the library', async ({ page, relay }) => {
  await page.goto(`${relay.url.replace('127.0.0.1', 'localhost')}/icon.svg?a=1`);
  expect(page.url()).toBe(`${relay.url}/icon.svg?a=1`);
});
