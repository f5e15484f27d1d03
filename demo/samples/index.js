export function addSamples(web) {
  const marsh = web.addBlog({
    name: 'marsh',
    title: 'Marsh Notes (sample)',
    author: 'Ada Marsh',
    email: 'ada@marsh.example',
    posts: [
      {
        slug: 'tide-tables',
        title: 'What the tide tables leave out',
        hoursAgo: 30,
        html: '<p>The wind.</p>',
      },
    ],
  });
  web.addBlog({
    name: 'workbench',
    title: 'The Workbench (sample)',
    author: 'Tomas Reed',
    format: 'atom',
    posts: [
      {
        slug: 'tide-clock',
        title: 'A tide clock that knows about the wind',
        html: `<p>Ada <a href="${marsh.postUrl('tide-tables')}">wrote about tide tables</a>.</p>`,
      },
    ],
  });
}
