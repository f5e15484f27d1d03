import { escapeHtml, textToHtml } from '../../src/formats/html/escapeHtml.js';
import { newestFirst } from './micropub.js';

const STYLE = `body{font:18px/1.5 Georgia,serif;max-width:36em;margin:2em auto;padding:0 1em}
  article{border-top:1px solid #ccc;padding:.5em 0}img{max-width:100%}button{font:inherit;padding:.5em 2em}`;

const SIGN_IN_LINKS = {
  metadata: '<link rel="indieauth-metadata" href="auth/metadata">',
  legacy:
    '<link rel="authorization_endpoint" href="/auth/authorize"><link rel="token_endpoint" href="/auth/token">',
};

export function page(site, title, body) {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>My sample blog</title><link rel="icon" href="data:,"><link rel="micropub" href="/micropub?site=sample">
    ${SIGN_IN_LINKS[site.signIn] ?? ''}<style>${STYLE}</style>
    <nav><a href="/">My sample blog</a> · <a href="/likes">Likes</a></nav><h1>${title}</h1>${body}`;
}

export function listPage(site, title, belongs) {
  const entries = newestFirst(site.published().filter(belongs)).map(entry).join('');
  return page(site, title, `<main class="h-feed">${entries || '<p>Nothing here yet.</p>'}</main>`);
}

export const postPage = (site, post) => page(site, 'A post', entry(post));

function entry({ url, properties }) {
  const each = (name, write) => (properties[name] ?? []).map(write).join('');
  const link = (words, name) =>
    each(name, (to) => `<p>${words} <a class="u-${name}" href="${escapeHtml(to)}">${escapeHtml(to)}</a></p>`);
  return `<article class="h-entry">${link('Liked', 'like-of')}${link('In reply to', 'in-reply-to')}
    <div class="e-content">${each('content', (content) => content.html ?? textToHtml(content))}</div>
    ${each('photo', (photo) => `<img class="u-photo" src="${escapeHtml(photo.value ?? photo)}" alt="${escapeHtml(photo.alt)}">`)}
    <a class="u-url" href="${url}"><time class="dt-published">${escapeHtml(properties.published[0])}</time></a></article>`;
}
