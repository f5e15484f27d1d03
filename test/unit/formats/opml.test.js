import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseOpml } from '../../../src/formats/opml/parseOpml.js';

const opml = (body) =>
  `<?xml version="1.0"?><opml version="2.0"><head><title>Mine</title></head><body>${body}</body></opml>`;
const feed = (name, attributes = `text="${name}"`) =>
  `<outline ${attributes} xmlUrl="https://${name}.test/feed"/>`;
const folder = (name, content = '') => `<outline text="${name}">${content}</outline>`;
const places = (body) =>
  parseOpml(opml(body)).feeds.map(({ title, folder: path }) => [...path, title].join('/'));

test('folders of one name in two places stay apart, and empty ones are kept', () => {
  const body =
    folder('A', folder('News', feed('a'))) + folder('B', folder('News', feed('b'))) + folder('C') + feed('c');
  assert.deepEqual(places(body), ['A/News/a', 'B/News/b', 'c']);
  assert.deepEqual(parseOpml(opml(body)).folders, [['A'], ['A', 'News'], ['B'], ['B', 'News'], ['C']]);
});

test('a name falls back to the title, then the host', () => {
  assert.deepEqual(places(feed('a', 'text="" title="Ann"') + feed('b', '')), ['Ann', 'b.test']);
});

test('a parent of type rss with no address is a folder', () => {
  assert.deepEqual(places(`<outline type="rss" text="A">${feed('a')}</outline>`), ['A/a']);
});

test('a feed listed twice keeps its first place', () => {
  assert.deepEqual(places(folder('A', feed('a')) + folder('B', feed('a'))), ['A/a']);
});

test('slips of hand-written files lose no feed and move none', () => {
  const slips = {
    'text="R&D <b> 5 > 4"': 'R&D <b> 5 > 4',
    'text="The "best" blog"': 'The "best" blog',
    'text="12" singles"': '12" singles',
    "TEXT='It's Ann'": "It's Ann",
    'text=Ann': 'Ann',
    'text="Ann" description="<a href="https://x.test/">x</a>"': 'Ann',
  };
  for (const [attributes, title] of Object.entries(slips)) {
    assert.deepEqual(
      places(folder('A', feed('a', attributes) + feed('b')) + feed('c')),
      [`A/${title}`, 'A/b', 'c'],
      attributes,
    );
  }
  assert.deepEqual(places(folder('A', (feed('a') + feed('b')).replaceAll('/>', '>\n')) + feed('c')), [
    'A/a',
    'A/b',
    'c',
  ]);
});

test('addresses are taken as people write them, and the rest are named', () => {
  const outlines = ['feed://a.test/rss', ' b.test/feed ', 'https://c.test/?a=1&b=2', 'exec:script'].map(
    (url) => `<outline text="T" xmlURL="${url}"/>`,
  );
  const { feeds, skipped } = parseOpml(opml(outlines.join('')));
  assert.deepEqual(
    feeds.map(({ feedUrl }) => feedUrl),
    ['https://a.test/rss', 'https://b.test/feed', 'https://c.test/?a=1&b=2'],
  );
  assert.deepEqual(skipped, [{ title: 'T', address: 'exec:script' }]);
});

test('a file that is cut short or is not OPML is refused whole', () => {
  const whole = opml(feed('a') + feed('b'));
  for (const text of [
    '',
    'hello',
    '<html><body></body></html>',
    '<rss></rss>',
    whole.slice(0, -30),
    whole.slice(0, -1),
  ]) {
    assert.throws(() => parseOpml(text), { name: 'UserError', message: /^Couldn't read this file/ });
  }
});

test('folders may be 32 deep and no more', () => {
  const nested = (depth) => opml('<outline text="f">'.repeat(depth) + feed('a') + '</outline>'.repeat(depth));
  assert.equal(parseOpml(nested(32)).feeds[0].folder.length, 32);
  for (const depth of [33, 20000]) assert.throws(() => parseOpml(nested(depth)), /more than 32 deep/);
});

test('repairing one outline leaves sound ones where they are', () => {
  const withEndTag = feed('a').replace('/>', '>\n</outline>');
  assert.deepEqual(places(folder('A', withEndTag + feed('b', 'text=b')) + `<!-- ${feed('c')} -->`), [
    'A/a',
    'A/b',
  ]);
});

test('hundreds of feeds left open are not taken for nesting', () => {
  const names = Array.from({ length: 300 }, (_, index) => `f${index}`);
  const leftOpen = names.map((name) => feed(name).replace('/>', '>')).join('');
  assert.deepEqual(places(leftOpen), names);
});
