import { PICTURE_FILES } from '../pictures/index.js';
import { figure } from '../samples/parts.js';
import { page } from '../web/pages.js';

const NAME = 'almanac';

const ESSAY = page({
  title: 'How to read a marsh map | The Saltby Almanac (sample)',
  head: `<meta property="og:site_name" content="The Saltby Almanac (sample)"><meta name="author" content="Edda Vane">
<meta property="article:published_time" content="2024-09-14T09:00:00Z"><meta property="og:image" content="/pictures/marsh.png">`,
  body: `<nav><a href="/">The Saltby Almanac</a></nav><article><h1>How to read a marsh map</h1>
<div class="share-buttons">Share this page with everyone you know!</div>
<p>A map of a marsh is out of date on the day that it is printed. The creeks move a yard or two each winter, the
banks slump, and a path that carried sheep in April may carry nothing but eels by October.</p>
${figure('marsh', 'Creeks winding through a marsh', 'The main creek at half tide.')}
<p>So read it as you would a letter from an old friend: for the general drift, and with some allowance for their
habits. Trust the sea wall, the church and the pylons. Treat everything drawn in blue as a rumour.</p>
<p>Above all, look at the date in the corner before you look at anything else, and then look at the tide table.
The map says where the water was. Only the table says when it is coming back.</p></article>
<section id="comments"><p>First! Also, visit my shop.</p></section>`,
});

/** A one-page PDF that shows `words`. */
export function samplePdf(words) {
  const drawing = `BT /F1 20 Tf 40 150 Td (${words}) Tj ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 420 300]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${drawing.length}>>\nstream\n${drawing}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let pdf = '%PDF-1.4\n';
  let index = 'xref\n0 6\n0000000000 65535 f \n';
  objects.forEach((object, position) => {
    index += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(`${pdf}${index}trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${pdf.length}\n%%EOF\n`);
}

/** A site with one page of each kind that can be saved, and a reading list of them. Returns `at(path)`. */
export function addAlmanac(web) {
  const at = (path) => web.address(NAME, path);
  const listed = ['/marsh-map', '/tide-table.pdf', '/pictures/geese.png', '/planner', '/lost'].map(at);
  const rows = listed.map((url, index) => `,${url},${1726000000 - index * 86400},,unread`);
  const replies = {
    '/marsh-map': ESSAY,
    '/s/1': { status: 302, headers: { location: '/marsh-map?utm_source=short' } },
    '/tide-table.pdf': { type: 'application/pdf', body: samplePdf('Saltby tide table: a sample') },
    '/planner': '<!doctype html><title>Walk planner (sample)</title><div id="app">Loading…</div>',
    '/pocket.csv': { type: 'text/csv', body: ['title,url,time_added,tags,status', ...rows].join('\n') },
    '/clock': () =>
      page({
        title: 'Harbour clock (sample)',
        body: `<p>The time is ${new Date().toTimeString().slice(0, 5)}.</p>`,
      }),
    ...PICTURE_FILES,
  };
  web.addSite(NAME, (request, response, { pathname }) => {
    const reply = replies[pathname] ?? { status: 404, body: 'No such page' };
    return typeof reply === 'function' ? reply() : reply;
  });
  return at;
}

export function start({ web }) {
  const at = addAlmanac(web);
  const lines = [
    'In Saved, choose Add and paste one of these:',
    `  An article:             ${at('/marsh-map')}`,
    `  The same, redirected:   ${at('/s/1')}`,
    `  A PDF:                  ${at('/tide-table.pdf')}`,
    `  An app, kept as a link: ${at('/planner')}`,
    `A reading list to import: ${at('/pocket.csv')}`,
    `A page to watch in Rules: ${at('/clock')}  (it changes each minute; press Refresh in Feeds)`,
  ];
  return { lines, close() {} };
}
