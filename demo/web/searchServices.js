import { FEED_FORMATS } from './feeds.js';
import { escape } from './markup.js';
import { page } from './pages.js';

const DESCRIPTION_TYPE = 'application/opensearchdescription+xml';
const NOT_FOUND = { status: 404, body: 'No such page' };

const textOf = (html) =>
  html
    .replace(/<\/?(?:a|i|em|strong|code)\b[^>]*>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

/** The titled posts of every blog on the sample web that hold all the words. A blog with no one author is news. */
function search(web, query, { newsOnly } = {}) {
  const words = (query ?? '').toLowerCase().split(/\s+/);
  return Object.values(web.blogs)
    .filter((blog) => !newsOnly || !blog.author)
    .flatMap((blog) => blog.posts)
    .filter(
      ({ title, html }) =>
        title && words.every((word) => `${title} ${textOf(html)}`.toLowerCase().includes(word)),
    )
    .map(({ url, title, html, publishedAt }) => ({
      url,
      guid: url,
      title,
      publishedAt,
      summary: textOf(html).slice(0, 200),
    }));
}

const frontPage = (title) =>
  page({
    title,
    head: `<link rel="search" type="${DESCRIPTION_TYPE}" href="/opensearch.xml">`,
    body: `<h1>${title}</h1><p>Enter this address as the search service in Settings.</p>`,
  });

const description = (templates) => ({
  type: DESCRIPTION_TYPE,
  body: `<?xml version="1.0" encoding="utf-8"?>
<OpenSearchDescription xmlns="http://a9.com/-/spec/opensearch/1.1/"><ShortName>Sample search</ShortName>
${Object.entries(templates)
  .map(([type, template]) => `<Url rel="results" type="${type}" template="${escape(template)}"/>`)
  .join('\n')}
</OpenSearchDescription>`,
});

const feedOf = (format, url, results) => ({
  type: FEED_FORMATS[format].type,
  body: FEED_FORMATS[format].write(
    { title: 'Sample search results', language: 'en', url, feedUrl: url },
    results,
  ),
});

/** Answers as SearXNG does, with 403 for a format that is not in `formats`. Returns its address. */
export function addSearxng(web, { name = 'searxng', formats = ['json'] } = {}) {
  return web.addSite(name, (request, response, { pathname, searchParams }) => {
    if (pathname === '/') return frontPage('Sample search, in the manner of SearXNG');
    if (pathname === '/opensearch.xml')
      return description({ 'text/html': web.address(name, '/search?q={searchTerms}') });
    if (pathname !== '/search') return NOT_FOUND;

    const format = searchParams.get('format');
    if (!formats.includes(format)) return { status: 403, body: 'Forbidden' };
    const found = search(web, searchParams.get('q'), { newsOnly: searchParams.get('categories') === 'news' });
    if (format === 'rss') return feedOf('rss', web.address(name), found);
    const results = found.map(({ url, title, summary, publishedAt }) => ({
      url,
      title,
      content: summary,
      publishedDate: new Date(publishedAt).toISOString().slice(0, 19),
    }));
    return { json: { query: searchParams.get('q'), results, unresponsive_engines: [] } };
  });
}

/** An OpenSearch service with results in Atom. Returns its address. */
export function addOpenSearch(web, { name = 'opensearch' } = {}) {
  return web.addSite(name, (request, response, { pathname, searchParams }) => {
    if (pathname === '/') return frontPage('Sample search, by OpenSearch');
    if (pathname === '/find')
      return feedOf('atom', web.address(name), search(web, searchParams.get('terms')));
    if (pathname !== '/opensearch.xml') return NOT_FOUND;
    return description({
      'text/html': web.address(name, '/?terms={searchTerms}'),
      'application/atom+xml': web.address(
        name,
        '/find?terms={searchTerms}&page={startPage?}&near={geo:name?}',
      ),
    });
  });
}
