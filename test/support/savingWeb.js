import { PNG } from 'pngjs';

/** A paragraph long enough to be taken for an article's, about `topic`. */
export const prose = (topic) =>
  `<p>${`This is about ${topic}, at some length, as a writer would put it on a quiet evening. `.repeat(4)}</p>`;

export const articlePage = (title, body = prose(title).repeat(2), head = '') =>
  `<!doctype html><html lang="en"><head><title>${title}</title>${head}</head>
   <body><nav><a href="/">Home</a></nav><article><h1>${title}</h1>${body}</article></body></html>`;

export function picture(width = 300, height = 200) {
  const image = new PNG({ width, height });
  image.data.fill(Buffer.from([82, 103, 127, 255]));
  return { type: 'image/png', body: PNG.sync.write(image) };
}

export const redirect = (location) => ({ status: 302, headers: { location } });

/** Serves `pages`, a changeable map of path to reply, as one site of the sample web. Returns `at(path)`. */
export function servePages(web, pages, name = 'site') {
  web.addSite(name, (request, response, url) => {
    const reply = pages[url.pathname] ?? { status: 404, body: 'Not here' };
    return typeof reply === 'function' ? reply(request, response) : reply;
  });
  return (path) => web.address(name, path);
}

/** Serves an article called Essay with this many pictures, and returns its address. */
export function serveEssay(web, pictureCount) {
  const paths = Array.from({ length: pictureCount }, (_, n) => `/${n}.png`);
  const images = paths.map((path) => `<img src="${path}" alt="Reeds">`).join('');
  const pages = Object.fromEntries(paths.map((path, n) => [path, picture(300 + n)]));
  return servePages(
    web,
    { ...pages, '/essay': articlePage('Essay', prose('reeds').repeat(2) + images) },
    'essays',
  )('/essay');
}

/** The state of the one saved Essay, with the widths of the pictures that are whole on the device. */
export async function essayOn(app) {
  const [post] = (await app.posts.page({ mark: 'saved' })).filter(({ url }) => url.endsWith('/essay'));
  if (!post) return null;
  const { state, reason, images } = await app.saving.copyOf(post.id);
  const files = await Promise.all(Object.values(images).map(({ path }) => app.files.read(path)));
  const widths = files.map((bytes) => PNG.sync.read(Buffer.from(bytes)).width).sort();
  return { title: post.title, state, reason, widths };
}
