import { hostOf, resolveAddress } from '../../formats/address.js';
import { refused, tryLater } from '../sendErrors.js';
import { pageLinks, readRelLinks } from './relLinks.js';
import { formBody, PURPOSE } from './signedRequests.js';

const TELLING = 'Telling an author of your like or reply';

const isBusy = ({ status }) => status === 429 || status >= 500;

/** Where the page at `target` takes Webmentions, as `{ url, from }`, or null if it takes none. */
export async function findMentionEndpoint({ http }, target, from) {
  const page = await http.request(target, { purpose: TELLING, from });
  if (isBusy(page)) throw tryLater(`${hostOf(target)} is not answering (${page.status}).`);
  const url = page.ok && (await readRelLinks(page))('webmention', { anchors: true });
  return url ? { url, from: page.url } : null;
}

/** What a visitor finds at an address on the user's blog: its status, and whether it links to `target`. */
export async function visit({ http }, address, siteUrl) {
  const page = await http.request(address, { purpose: PURPOSE, from: siteUrl });
  const links = page.ok ? pageLinks(await page.text()).map(({ href }) => resolveAddress(href, page.url)) : [];
  return { status: page.status, ok: page.ok, linksTo: (target) => links.includes(resolveAddress(target)) };
}

export async function sendMention({ http }, endpoint, { source, target }) {
  const options = { ...formBody({ source, target }), purpose: TELLING, from: endpoint.from };
  const response = await http.request(endpoint.url, options);
  const host = hostOf(endpoint.url);
  if (isBusy(response)) throw tryLater(`${host} is not answering (${response.status}).`);
  if (!response.ok) throw refused(`${host} did not accept the Webmention (${response.status}).`);
}
