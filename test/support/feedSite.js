import { escapeHtml } from '../../src/formats/html/escapeHtml.js';

const element = (name, text) => (text === undefined ? '' : `<${name}>${escapeHtml(String(text))}</${name}>`);

/** An RSS document with exactly the fields given: `{ guid, link, title, date, html, author }`. */
export function rss(items, { title = 'Sample', link = 'http://sample.localhost/', extra = '' } = {}) {
  const entries = items.map(
    (item) =>
      `<item>${element('guid', item.guid)}${element('link', item.link)}${element('title', item.title)}` +
      `${element('pubDate', item.date)}${element('description', item.html)}${element('dc:creator', item.author)}</item>`,
  );
  return `<?xml version="1.0"?><rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel>
    ${element('title', title)}${element('link', link)}${extra}${entries.join('')}</channel></rss>`;
}

/** Adds a feed to the sample web and to the app. `serve(items)` changes what it lists, and refreshes by hand. */
export async function addFeed(app, web, name, path = '/feed') {
  const feedUrl = web.address(name, path);
  const id = await app.sources.add({ feedUrl });
  const refresh = () => app.refresh.run({ byHand: true, sourceIds: [id] });
  function answer(reply) {
    web.override(name, path, reply);
    return refresh();
  }
  const serve = (items, options) =>
    answer({
      type: 'application/rss+xml',
      body: rss(items, { title: name, link: web.address(name), ...options }),
    });
  return { id, feedUrl, refresh, answer, serve, source: () => app.sources.get(id) };
}
