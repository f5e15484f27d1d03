import { follow, testApp, testWeb } from './testApp.js';

export const linkTo = (url, className = '') => `<p>See <a class="${className}" href="${url}">this</a>.</p>`;
export const titlesOf = (things) => things.map((thing) => thing.title);

/** An app, and a web on which `person(name, posts, more)` starts a personal blog that `join(...blogs)` follows. */
export async function neighbours(t, overrides) {
  const [app, web] = await Promise.all([testApp(t, overrides), testWeb(t)]);
  return {
    app,
    web,
    person: (name, posts = [{ title: `By ${name}` }], more) =>
      web.addBlog({ name, author: name, posts, ...more }),
    async join(...blogs) {
      for (const blog of blogs) blog.id = await follow(app, blog.feedUrl);
    },
    idOf: async (title) => (await app.db.get('SELECT id FROM items WHERE title = ?', [title])).id,
    refresh: () => app.refresh.run({ byHand: true }),
  };
}
