import { once } from 'node:events';
import { createServer } from 'node:http';
import { addSamples } from './samples/index.js';
import { createBlog } from './web/blog.js';
import { sendReply } from './web/sendReply.js';

const siteNameOf = (url) => url.hostname.match(/^(.+)\.localhost$/)?.[1] ?? '';

/**
 * A small web on one loopback port: each `NAME.localhost` is a site, and plain `localhost` is the site ''.
 *
 * A handler is `(request, response, url)`. It may use `response` as any Node handler does, or return a reply:
 * a string of HTML, or `{ status, type, headers, body, json }`.
 */
export async function startSampleWeb({ port = 0, samples = true } = {}) {
  const sites = new Map();
  const overrides = new Map();

  const server = createServer(async (request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    const name = siteNameOf(url);
    const entry = { name, method: request.method, path: request.url, headers: request.headers };
    web.requests.push(entry);
    response.on('finish', () => (entry.status = response.statusCode));

    const handler = overrides.get(`${name} ${url.pathname}`) ?? overrides.get(`${name} *`) ?? sites.get(name);
    try {
      const reply = handler ? await handler(request, response, url) : { status: 404, body: 'No such site' };
      if (reply && reply !== response) sendReply(request, response, reply);
    } catch (error) {
      if (response.headersSent) response.destroy();
      else sendReply(request, response, { status: 500, type: 'text/plain', body: error.stack });
    }
  });

  const web = {
    port,
    requests: [],
    blogs: {},
    address: (name, path = '/') => `http://${name ? `${name}.` : ''}localhost:${web.port}${path}`,

    addSite(name, handler) {
      sites.set(name, handler);
      return web.address(name);
    },

    addBlog(description) {
      const blog = createBlog(description, (path) => web.address(description.name, path));
      web.addSite(blog.name, blog.handler);
      web.blogs[blog.name] = blog;
      return blog;
    },

    /** Answers one path of a site ('*' for all) with a handler or a fixed reply. Returns the undo. */
    override(name, path, handler) {
      const key = `${name} ${path}`;
      overrides.set(key, typeof handler === 'function' ? handler : () => handler);
      return () => overrides.delete(key);
    },

    async start() {
      if (server.listening) return;
      await once(server.listen(web.port, '127.0.0.1'), 'listening');
      web.port = server.address().port;
    },

    /** Refuses connections until `start()`, which listens on the same port again. */
    async stop() {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },

    close: () => web.stop(),
  };

  await web.start();
  if (samples) addSamples(web);
  return web;
}
