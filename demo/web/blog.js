import { FEED_FORMATS, opmlReply } from './feeds.js';
import { homePage, postPage } from './pages.js';

const HOUR = 3_600_000;
const AVATAR_PATH = '/avatar.png';
const BLOGROLL_PATH = '/blogroll.opml';

/** A blog that is rendered afresh for each request, so changing it or its posts changes the site. */
export function createBlog({ posts = [], ...description }, address) {
  const format = description.format === undefined ? 'rss' : description.format;
  const feedPath = description.feedPath ?? FEED_FORMATS[format]?.path;
  const createdAt = Date.now();

  const blog = {
    title: description.name,
    description: 'A sample site.',
    language: 'en',
    announcesFeed: true,
    files: {},
    ...description,
    format,
    feedPath,
    url: address('/'),
    feedUrl: feedPath && address(feedPath),
    avatarUrl: description.avatar && address(AVATAR_PATH),
    blogrollUrl: description.blogroll && address(BLOGROLL_PATH),
    posts: [],
    postUrl: (slug) => address(`/posts/${slug}`),

    /** With no date given, a new post is dated now. */
    addPost({ hoursAgo = 0, ...fields }) {
      const slug = fields.slug ?? `post-${blog.posts.length + 1}`;
      const url = fields.url ?? blog.postUrl(slug);
      const publishedAt = Date.now() - hoursAgo * HOUR;
      const html = `<p>A sample post on ${blog.name}.</p>`;
      const post = { slug, url, guid: url, author: blog.author, publishedAt, html, ...fields };
      blog.posts.push(post);
      return post;
    },

    handler: (request, response, url) => replyTo(blog, url.pathname) ?? { status: 404, body: 'No such page' },
  };

  // Undated posts are an hour apart, the first being the newest.
  posts.forEach(({ hoursAgo, ...post }, index) =>
    blog.addPost({ publishedAt: createdAt - (hoursAgo ?? index + 1) * HOUR, ...post }),
  );
  return blog;
}

function replyTo(blog, path) {
  const posts = blog.posts.toSorted((a, b) => b.publishedAt - a.publishedAt);
  if (path === '/') return homePage(blog, posts);
  if (path === blog.feedPath) return feedReply(blog, posts);
  if (path === AVATAR_PATH && blog.avatar) return { type: 'image/png', body: blog.avatar() };
  if (path === BLOGROLL_PATH && blog.blogroll) return opmlReply(`${blog.title}: blogroll`, blog.blogroll);
  if (Object.hasOwn(blog.files, path)) return blog.files[path]();

  const post = posts.find(({ url }) => new URL(url).pathname === path);
  return post && postPage(blog, post);
}

function feedReply(blog, posts) {
  const { type, write } = FEED_FORMATS[blog.format];
  const entries = posts.map((post) => ({ ...post, feedHtml: blog.summaryOnly ? undefined : post.html }));
  return { type: `${type}; charset=utf-8`, body: write(blog, entries) };
}
