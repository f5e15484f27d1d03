import { escapeHtml } from '../../formats/html/escapeHtml.js';
import { hostOf } from '../../formats/address.js';

const DAY = { day: 'numeric', month: 'long', year: 'numeric' };

/** One like as an h-entry that its own fragment address leads to. */
export function likeHtml({ id, url, title, likedAt }, author) {
  const date = new Date(likedAt);
  const who = author
    ? `<a class="p-author h-card" href="${escapeHtml(author.url)}">${escapeHtml(author.name)}</a> liked`
    : 'Liked';
  return [
    // WordPress strips <time> for some roles, so the order is kept in an attribute too.
    `<li class="h-entry" id="${id}" data-liked="${likedAt}">${who}`,
    `<a class="u-like-of" href="${escapeHtml(url)}" dir="auto">${escapeHtml(title || url)}</a>`,
    `<small>(${escapeHtml(hostOf(url))}, <a class="u-url" href="#${id}"><time class="dt-published"`,
    `datetime="${date.toISOString()}">${date.toLocaleDateString('en-GB', DAY)}</time></a>)</small></li>`,
  ].join(' ');
}

/** A whole page of likes, for a static site. */
export function likesDocument(likes) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Likes</title>
<style>body { max-width: 40em; margin: 2em auto; padding: 0 1em; font: 1.1rem/1.6 system-ui, sans-serif }</style>
</head>
<body>
<main class="h-feed">
<h1 class="p-name">Likes</h1>
<ul>
${likes.map((like) => likeHtml(like)).join('\n')}
</ul>
</main>
</body>
</html>
`;
}
