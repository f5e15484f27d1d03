import { escape } from '../web/markup.js';

export const ADDRESS = /https?:\/\/[^\s]*[^\s.,…]/g;

function toHtml(text) {
  const link = (url) => {
    const [, scheme, shown, rest] = /^(https?:\/\/)(.{1,30})(.*)$/
      .exec(url.replaceAll('&amp;', '&'))
      .map(escape);
    return `<a href="${url}" target="_blank" rel="nofollow noopener"><span class="invisible">${scheme}</span><span class="ellipsis">${shown}</span><span class="invisible">${rest}</span></a>`;
  };
  const paragraph = (words) => `<p>${escape(words).replace(ADDRESS, link).replaceAll('\n', '<br />')}</p>`;
  return text.split('\n\n').map(paragraph).join('');
}

export const toAccount = (server, { id, handle, name }) => ({
  id,
  username: handle,
  acct: handle,
  display_name: name,
  url: server.address(`/@${handle}`),
});

export const toAttachment = ({ id, url, alt }) => ({
  id,
  type: 'image',
  url,
  preview_url: url,
  description: alt || null,
});

/** A post's `fields` replace those of its status. */
export function toStatus(server, post) {
  const status = {
    id: post.id,
    uri: server.address(`/users/${post.author.handle}/statuses/${post.id}`),
    url: server.address(`/@${post.author.handle}/${post.id}`),
    created_at: post.date,
    account: toAccount(server, post.author),
    content: toHtml(post.text),
    visibility: 'public',
    sensitive: Boolean(post.sensitive || post.warning),
    spoiler_text: post.warning ?? '',
    media_attachments: post.pictures.map(toAttachment),
    in_reply_to_id: null,
    reblog: null,
    card: null,
    poll: null,
    ...post.fields,
  };
  if (!post.sharedBy) return status;
  const blank = { content: '', spoiler_text: '', sensitive: false, media_attachments: [], url: null };
  return {
    ...status,
    ...blank,
    uri: `${status.uri}/activity`,
    account: toAccount(server, post.sharedBy),
    reblog: status,
  };
}
