import { PICTURE_FILES } from '../pictures/index.js';
import { opmlReply } from '../web/feeds.js';
import { each, escape } from '../web/markup.js';
import { page } from '../web/pages.js';
import { daftar, sanpo } from './abroad.js';
import { crumb } from './crumb.js';
import { marsh } from './marsh.js';
import { footpaths, letterpress } from './neighbours.js';
import { courier, ledger } from './news.js';
import { smallhours } from './smallhours.js';
import { workbench } from './workbench.js';

const SAMPLES = [marsh, workbench, crumb, smallhours, daftar, sanpo, courier, ledger, letterpress, footpaths];

// Two blogs are left out, so that Discover has them to suggest.
const subscriptions = ({ marsh, workbench, crumb, smallhours, daftar, sanpo, courier, ledger }) => [
  {
    folder: 'Blogs',
    children: [
      { folder: 'Outdoors', children: [marsh, smallhours] },
      { folder: 'Making', children: [workbench, crumb] },
      { folder: 'Abroad', children: [daftar, sanpo] },
    ],
  },
  { folder: 'News', children: [courier, ledger] },
];

const NOTICEBOARD = page({
  title: 'Saltby Library noticeboard (sample)',
  body: `<main><h1>Saltby Library noticeboard (sample)</h1>
<p>We are open from Tuesday to Saturday, from ten until five, and until eight on Thursdays.</p>
<p>The reading group meets on the first Monday of the month. It is not necessary to have finished the book, or
to admit that you have not.</p>
<p>Found in returned books this month: a bus ticket, a pressed fern and one half of a very good letter.</p></main>`,
});

const frontPage = (web, blogs) =>
  page({
    title: 'The sample web',
    body: `<main><h1>The sample web</h1>
<p>Paste any of these addresses into Blog RSS Reader, or import <a href="/sample.opml" download>sample.opml</a>.</p>
<ul>${each(blogs, (blog) => `<li><a href="${blog.url}"><bdi>${escape(blog.title)}</bdi></a><br><code>${blog.url}</code></li>`)}
<li><a href="${web.address('noticeboard')}">A site with no feed</a><br><code>${web.address('noticeboard')}</code></li>
</ul></main>`,
  });

export function addSamples(web) {
  const link = (name, slug) => web.address(name, slug ? `/posts/${slug}` : '/');
  const blogs = SAMPLES.map((describe) => describe(link)).map(({ title, description, ...blog }) =>
    web.addBlog({
      ...blog,
      title: `${title} (sample)`,
      description: `${description} A sample site: its people and events are fiction.`,
      blogroll: blog.recommends && [],
      files: PICTURE_FILES,
    }),
  );
  for (const blog of blogs) blog.blogroll?.push(...blog.recommends.map((name) => web.blogs[name]));

  web.addSite('noticeboard', (request, response, { pathname }) =>
    pathname === '/' ? NOTICEBOARD : { status: 404, body: 'No such page' },
  );
  web.addSite('', (request, response, { pathname }) =>
    pathname === '/sample.opml'
      ? opmlReply('Sample subscriptions', subscriptions(web.blogs))
      : frontPage(web, blogs),
  );
}
