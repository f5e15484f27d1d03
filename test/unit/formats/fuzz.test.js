import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeHTMLStrict } from 'entities/decode';
import fc from 'fast-check';
import { resolveAddress } from '../../../src/formats/address.js';
import { parseDate } from '../../../src/formats/dates.js';
import { readPage } from '../../../src/formats/discovery/readPage.js';
import { escapeHtml } from '../../../src/formats/html/escapeHtml.js';
import { parseOpml } from '../../../src/formats/opml/parseOpml.js';
import { writeOpml } from '../../../src/formats/opml/writeOpml.js';
import { decodeEntities } from '../../../src/formats/text/decodeEntities.js';
import { UserError } from '../../../src/formats/UserError.js';
import { FUZZ, POST_URL, read, rss } from './fixtures.js';

const check = (...parts) => fc.assert(fc.property(...parts), FUZZ);
const soup = (pieces, maxLength = 30) =>
  fc.array(fc.constantFrom(...pieces), { maxLength, size: 'max' }).map((chosen) => chosen.join(''));

function readsOrRefuses(work) {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return null;
  }
}

function resolveSlowly(href, base) {
  try {
    const url = new URL(href, base);
    return href && /^https?:$/.test(url.protocol) ? url.href : null;
  } catch {
    return null;
  }
}

test('the quick way to resolve an address agrees with the URL class', () => {
  const pieces = [
    'https://',
    'http://',
    '//',
    '/',
    'a.test',
    'B',
    '.',
    '..',
    '%2e',
    ':80',
    ':8080',
    ':',
    '?',
    '#',
    '@',
    "'",
    ' ',
    '\\',
    'é',
    '1',
    '0x',
    '-',
    'xn--',
    '127.0.0.1',
    'http://10.0.255.',
    '0',
    '25',
    '6',
  ];
  const bases = fc.constantFrom(
    undefined,
    POST_URL,
    'http://a.test:8080/x?y/z',
    'https://a.test',
    'http://a/b',
  );
  check(soup(pieces, 7), bases, (href, base) => {
    assert.equal(resolveAddress(href, base), resolveSlowly(href.trim(), base));
  });
});

test("entities are read as HTML's, whichever decoder is chosen", () => {
  for (let code = 0; code < 300; code++) {
    const [hex, upper] = [code.toString(16), code.toString(16).toUpperCase()];
    for (const text of [`&#${code};`, `&#0${code};`, `&#x${hex};`, `&#X${upper};`, `&#x0${hex};`])
      assert.equal(decodeEntities(text), decodeHTMLStrict(text), text);
  }
  check(soup('& &# ; x 0 15 9 D800 lt LT gt amp quot apos nbsp ltimes &lt; &amp;'.split(' '), 8), (text) => {
    assert.equal(decodeEntities(text), decodeHTMLStrict(text));
  });
});

test('any moment is read back from each usual spelling, in any zone', () => {
  const seconds = fc.integer({ min: 1e6, max: 4e9 });
  check(seconds, fc.integer({ min: -12, max: 14 }), (second, hours) => {
    const local = new Date((second + hours * 3600) * 1000);
    const zone = `${hours < 0 ? '-' : '+'}${String(Math.abs(hours)).padStart(2, '0')}`;
    const [iso, utc] = [local.toISOString().slice(0, 19), local.toUTCString()];
    const spellings = [
      `${iso}${zone}:00`,
      `${iso.replace('T', ' ')} ${zone}00`,
      utc.replace('GMT', `${zone}00`),
      utc + zone,
    ];
    for (const written of spellings) assert.equal(parseDate(written), second * 1000, written);
  });
});

test('date-like noise gives a valid time or none', () => {
  check(
    soup(
      ['2020', '99', '1', '31', '00', '-', '/', '.', ':', ' ', 'T', 'Z', '+', 'May', 'pm', 'GMT', '月'],
      14,
    ),
    (written) => {
      const time = parseDate(written);
      assert.ok(time === null || (Number.isInteger(time) && new Date(time).toISOString()));
    },
  );
});

const NOISE = [
  '<',
  '>',
  '&',
  '"',
  "'",
  '/',
  ' ',
  'x',
  '=',
  '\0',
  '\x01',
  '&amp;',
  '&#x110000;',
  '<br>',
  '</p>',
  '<b c="',
  '<?',
  '<!x',
  ']]>',
  '-->',
];
const FIELDS = ['title', 'description', 'category', 'author', 'content:encoded', 'pubDate', 'extra'];

test('no item is lost to noise inside its fields', () => {
  const field = fc
    .tuple(fc.constantFrom(...FIELDS), soup(NOISE, 6))
    .map(([name, text]) => `<${name}>${text}</${name}>`);
  check(fc.array(fc.array(field, { maxLength: 3 }), { maxLength: 4 }), (items) => {
    const xml = rss(
      items.map((fields, index) => `<item>${fields.join('')}<guid>${index}</guid></item>`).join(''),
    );
    assert.deepEqual(
      read(xml).entries.map(({ guid }) => guid),
      items.map((_, index) => String(index)),
    );
  });
});

test('markup in any order is read or refused, never a crash', () => {
  const names = [
    ...FIELDS,
    'item',
    'entry',
    'link',
    'channel',
    'outline',
    'body',
    'media:group',
    'toString',
    '__proto__',
  ];
  const tags = names.flatMap((name) => [
    `<${name}>`,
    `</${name}>`,
    `<${name} type="xhtml" xmlUrl="a.test" mode="base64"/>`,
  ]);
  check(soup([...NOISE, ...tags, '<![CDATA[', '<!--']), (markup) => {
    const feed = readsOrRefuses(() => read(rss(markup)));
    for (const { title, rawHtml } of feed?.entries ?? [])
      assert.deepEqual([typeof title, typeof rawHtml], ['string', 'string']);
    const list = readsOrRefuses(() => parseOpml(`<opml><body>${markup}</body></opml>`));
    for (const { feedUrl } of list?.feeds ?? []) assert.match(feedUrl, /^https?:/);
    assert.ok(Array.isArray(readPage(markup).feeds));
  });
});

test('a JSON feed may hold any value in any field', () => {
  const keys =
    'id url title content_html content_text author authors attachments date_published image _indieweb'.split(
      ' ',
    );
  const fields = fc.dictionary(fc.constantFrom(...keys), fc.jsonValue({ maxDepth: 2 }));
  check(fields, fields, (feed, item) => {
    const { entries } = read(
      JSON.stringify({ ...feed, version: 'https://jsonfeed.org/version/1', items: [item] }),
    );
    assert.deepEqual(
      entries.map(({ title }) => typeof title),
      ['string'],
    );
  });
});

const name = soup(['a', 'é', '漢', '<', '>', '&', '"', "'", '/', 'b c', '<b>', '</b>', '&amp;'], 5).filter(
  Boolean,
);
// In a title, an entity or a pair of tags is taken for the feed's own escaping.
const title = name.filter((text) => !/&amp;|<\/b[ >]|<a>/.test(text));

test('text survives as a plain title', () => {
  check(title, (title) => {
    assert.equal(read(rss(`<item><title>${escapeHtml(title)}</title></item>`)).entries[0].title, title);
  });
});

test('an exported list imports as it was', () => {
  check(fc.array(fc.tuple(title, fc.array(name, { maxLength: 3 })), { maxLength: 6 }), (rows) => {
    const feeds = rows.map(([title, folder], index) => ({
      feedUrl: `https://a.test/${index}?a=1&b=2`,
      siteUrl: null,
      title,
      folder,
    }));
    const imported = parseOpml(writeOpml({ feeds })).feeds;
    assert.deepEqual(
      imported.sort((a, b) => a.feedUrl.localeCompare(b.feedUrl)),
      feeds,
    );
  });
});
