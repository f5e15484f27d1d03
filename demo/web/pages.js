import { FEED_FORMATS } from './feeds.js';
import { each, escape, when } from './markup.js';

const STYLE = `
body { max-width: 40rem; margin: 0 auto; padding: 1.5rem; font: 1.1rem/1.6 Georgia, serif; color: #2b2622; background: #fdfbf7 }
header, footer, nav, time { font: 0.9rem/1.5 system-ui, sans-serif; color: #6b5f55 }
footer { margin-top: 3rem; padding-top: 1rem; border-top: 1px solid #e4dbd0 }
a { color: #84624a } img { max-width: 100%; height: auto } pre { overflow-x: auto } li { margin: 0.4rem 0 }`;

export const page = ({ title, language = 'en', head = '', body }) => `<!doctype html>
<html lang="${language}" dir="${language === 'fa' ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
${head}
<style>${STYLE}</style>
</head>
<body>
${body}
<footer>A sample site, made up to show and test Blog RSS Reader. Its people and events are fiction.</footer>
</body>
</html>`;

const blogPage = (blog, { title, head = '', body }) =>
  page({
    title,
    language: blog.language,
    head: [
      when(
        blog.feedUrl && blog.announcesFeed,
        () => `<link rel="alternate" type="${FEED_FORMATS[blog.format].type}" href="${blog.feedPath}">`,
      ),
      when(blog.avatarUrl, (url) => `<link rel="icon" href="${url}">`),
      when(blog.blogrollUrl, (url) => `<link rel="blogroll" type="text/x-opml" href="${url}">`),
      blog.head ?? '',
      head,
    ].join('\n'),
    body: `<header><nav><a href="/">${escape(blog.title)}</a>
${when(blog.email, (email) => ` · <a rel="me" class="u-email" href="mailto:${email}">Email</a>`)}</nav></header>
<main>${body}</main>`,
  });

const dateOf = ({ publishedAt }) =>
  when(publishedAt, () => {
    const date = new Date(publishedAt);
    return `<time class="dt-published" datetime="${date.toISOString()}">${date.toDateString()}</time>`;
  });

export const homePage = (blog, posts) =>
  blogPage(blog, {
    title: blog.title,
    body: `<h1>${escape(blog.title)}</h1><p>${escape(blog.description)}</p>
<ul>${each(posts, (post) => `<li><a href="${post.url}">${escape(post.title ?? 'A note')}</a> ${dateOf(post)}</li>`)}</ul>`,
  });

const LOCKED = `<script type="application/ld+json">{"@context":"https://schema.org","@type":"NewsArticle","isAccessibleForFree":false}</script>
<meta property="article:content_tier" content="locked">`;

export const postPage = (blog, post) =>
  blogPage(blog, {
    title: post.title ?? blog.title,
    head: [
      `<link rel="canonical" href="${post.url}">`,
      when(post.author, (author) => `<meta name="author" content="${escape(author)}">`),
      when(post.image, (path) => `<meta property="og:image" content="${new URL(path, post.url)}">`),
      when(post.paywalled, () => LOCKED),
    ].join('\n'),
    body: `<article class="h-entry">
${when(post.title, (title) => `<h1 class="p-name">${escape(title)}</h1>`)}${dateOf(post)}
<div class="e-content">${post.html}</div>
</article>`,
  });
