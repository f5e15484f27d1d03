import { acceptMentions } from '../micropub/mentions.js';
import { addMicropubBlog } from '../micropub/site.js';

export function start({ web }) {
  for (const blog of Object.values(web.blogs)) acceptMentions(web, blog);
  const site = addMicropubBlog(web, 'myblog');
  const token = site.auth.issueToken(site.grants, 'sample-token');
  return {
    lines: [
      `Your own blog: in Accounts, connect ${site.url} (sign in, or paste the token ${token}).`,
      `Then like a post and see ${site.address('/likes')}. Notes and replies appear on its front page.`,
    ],
    close() {},
  };
}
