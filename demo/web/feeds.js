import { each, escape, when } from './markup.js';

const element = (name, value) => when(value, () => `<${name}>${escape(value)}</${name}>`);
const isoDate = (time) => (time ? new Date(time).toISOString() : undefined);
const mailbox = (blog) => when(blog.email, () => `${blog.email} (${blog.author})`);

const rss = (blog, posts) => `<?xml version="1.0" encoding="utf-8"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"
  xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:source="http://source.scripting.com/">
<channel>
${element('title', blog.title)}${element('link', blog.url)}${element('description', blog.description)}
${element('language', blog.language)}${element('managingEditor', mailbox(blog))}
${element('source:blogroll', blog.blogrollUrl)}
${when(blog.avatarUrl, (url) => `<image>${element('url', url)}${element('title', blog.title)}</image>`)}
${each(
  posts,
  (post) => `<item>
${element('title', post.title)}${element('link', post.url)}${element('guid', post.guid)}
${element('pubDate', post.publishedAt && new Date(post.publishedAt).toUTCString())}
${element('dc:creator', post.author)}${element('description', post.summary)}
${element('content:encoded', post.feedHtml)}
${when(post.enclosure, ({ url, type, bytes = 0 }) => `<enclosure url="${escape(url)}" type="${type}" length="${bytes}"/>`)}
</item>`,
)}
</channel>
</rss>`;

const atom = (blog, posts) => `<?xml version="1.0" encoding="utf-8"?>
<feed xmlns="http://www.w3.org/2005/Atom" xmlns:thr="http://purl.org/syndication/thread/1.0" xml:lang="${blog.language}">
${element('id', blog.url)}${element('title', blog.title)}${element('subtitle', blog.description)}
<link rel="alternate" type="text/html" href="${blog.url}"/><link rel="self" href="${blog.feedUrl}"/>
${element('updated', isoDate(posts[0]?.publishedAt))}${element('icon', blog.avatarUrl)}
${when(blog.author, (name) => `<author>${element('name', name)}${element('email', blog.email)}</author>`)}
${each(
  posts,
  (post) => `<entry>
${element('id', post.guid)}<title>${escape(post.title ?? '')}</title>
<link rel="alternate" type="text/html" href="${escape(post.url)}"/>
${element('published', isoDate(post.publishedAt))}${element('updated', isoDate(post.publishedAt))}
${when(post.author !== blog.author, () => `<author>${element('name', post.author)}</author>`)}
${when(post.inReplyTo, (url) => `<thr:in-reply-to ref="${escape(url)}" href="${escape(url)}"/>`)}
${element('summary', post.summary)}
${when(post.feedHtml, (html) => `<content type="html">${escape(html)}</content>`)}
${when(post.enclosure, ({ url, type }) => `<link rel="enclosure" type="${type}" href="${escape(url)}"/>`)}
</entry>`,
)}
</feed>`;

const json = (blog, posts) =>
  JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: blog.title,
    home_page_url: blog.url,
    feed_url: blog.feedUrl,
    description: blog.description,
    language: blog.language,
    icon: blog.avatarUrl,
    authors: blog.author && [{ name: blog.author, url: blog.email && `mailto:${blog.email}` }],
    items: posts.map((post) => ({
      id: post.guid,
      url: post.url,
      title: post.title,
      summary: post.summary,
      content_html: post.feedHtml,
      content_text: post.feedHtml ? undefined : post.summary,
      date_published: isoDate(post.publishedAt),
      authors: post.author && [{ name: post.author }],
      attachments: post.enclosure && [{ url: post.enclosure.url, mime_type: post.enclosure.type }],
    })),
  });

export const FEED_FORMATS = {
  rss: { path: '/rss.xml', type: 'application/rss+xml', write: rss },
  atom: { path: '/atom.xml', type: 'application/atom+xml', write: atom },
  json: { path: '/feed.json', type: 'application/feed+json', write: json },
};

const outline = (entry) =>
  entry.folder
    ? `<outline text="${escape(entry.folder)}">\n${each(entry.children, outline)}\n</outline>`
    : `<outline type="rss" text="${escape(entry.title)}" xmlUrl="${escape(entry.feedUrl)}" htmlUrl="${escape(entry.url)}"/>`;

/** Entries are blogs (`{ title, url, feedUrl }`) or folders (`{ folder, children }`). */
export const opmlReply = (title, entries) => ({
  type: 'text/x-opml; charset=utf-8',
  body: `<?xml version="1.0" encoding="utf-8"?>
<opml version="2.0"><head>${element('title', title)}</head><body>
${each(entries, outline)}
</body></opml>`,
});
