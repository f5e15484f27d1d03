import { portrait } from '../pictures/index.js';
import { DAY, figure, footnoteMark, footnotes, like } from './parts.js';

export const marsh = (link) => ({
  name: 'marsh',
  title: 'Marsh Notes',
  description: 'Tides, birds and weather from the edge of an estuary.',
  author: 'Ada Marsh',
  email: 'ada@marsh.example',
  format: 'rss',
  avatar: portrait({ ground: '#bcd3d6', skin: '#efc4a0', hair: '#a4522c', shirt: '#2f5560', hairLength: 40 }),
  recommends: ['workbench', 'smallhours', 'footpaths', 'letterpress'],
  posts: [
    {
      slug: 'the-clock-was-right',
      hoursAgo: 0.7,
      html: `<p>Took <a href="${link('crumb', 'baking-by-the-tide')}">Ines’s advice</a> and left the dough to rise
while I walked out to the sluice. Home with the tide, to a loaf that was ready. Three blogs to make one
breakfast.</p>`,
    },
    {
      slug: 'the-geese-are-back',
      title: 'The geese are back',
      hoursAgo: 4,
      image: '/pictures/geese.png',
      html: `<p>You hear them first: a creaking, a long way up, like a gate that someone is trying to shut quietly.
Then the line comes over the sea wall and the whole year turns on its hinge.</p>
${figure('geese', 'A skein of geese over green hills', 'Fourteen of about three hundred, just after seven.')}
<p>I counted three hundred and twelve, which means there were somewhere between two hundred and fifty and four
hundred. Counting geese is mostly a way of making yourself look at them for longer.</p>
<p>What I watch for is the young. They have pale bars across the wing, and the share of them in a flock tells
you what sort of summer it was, three thousand miles away, in a place I shall never see. This year it was about
one in five. Somebody had a good July.</p>
<p>If you want to see them, take the old drove road. Mei Callow has
<a href="${link('footpaths', 'the-drove-road')}">written up the route</a>, including the stile that bites.</p>`,
    },
    {
      slug: 'tide-tables',
      title: 'What the tide tables leave out',
      hoursAgo: 2 * DAY + 5,
      image: '/pictures/marsh.png',
      html: `<p>The little yellow book said high water at 6.42, and four point one metres. At ten past six I was
standing on the only dry tussock for half a mile, holding my boots, and thinking about the difference between a
prediction and a promise.</p>
${figure('marsh', 'A low sun over a flooded marsh, with reeds in front', 'The path is under the bright part.')}
<p>The book was not wrong. It was answering another question: what would the sea do if there were nothing in the
world but the sun, the moon and the shape of the coast? That question has a lovely answer, and you can print it
years ahead.${footnoteMark(1)}</p>
<h2>The weight of the air</h2>
<p>The first thing it leaves out is that air is heavy. When the barometer falls, the sea rises to meet it, by
about a centimetre for each millibar.${footnoteMark(2)} That morning the glass had dropped thirty points
overnight. On a beach you would hardly notice. On a marsh, where the land rises by the thickness of a paperback
every hundred yards, it is the difference between a walk and a swim.</p>
<p>The second is wind. Two days of a northerly will heap water into our estuary like leaves into a doorway, and
then hold the door shut.</p>
<blockquote><p>The table tells you what the moon wants. You still have to ask the weather.</p>
<p>— my neighbour, who kept the sluice for thirty years</p></blockquote>
<h2>Reading the marsh instead</h2>
<p>He never carried the book. When I asked what he went by, he was puzzled, as if I had asked how he knew his
own stairs. In the end we got it down to three things:</p>
<ol><li><strong>The creeks go quiet.</strong> They trickle all through the ebb. When the sound stops, the water
has turned.</li><li><strong>The redshank move.</strong> They leave the low mud twenty minutes before it
covers, and complain about it.</li><li><strong>The foam travels the wrong way.</strong> By then you should
already be walking.</li></ol>
<p>None of this can be printed in advance, and all of it requires you to be there, with your hood down, paying
attention. I used to think of that as the drawback.</p>
<h2>What I do now</h2>
<p>I still buy the yellow book every January. I write in the margin what really happened, and over six years the
margins have become the more useful half. It is a record of one small place disagreeing, politely and daily,
with the solar system.</p>
<p>The boots dried by Thursday.</p>
${footnotes(
  'The sums were once done by brass machines, with a pulley for each of the moon’s habits.',
  'Sailors call this the inverse barometer, which would also be a good name for a pub.',
)}`,
    },
    {
      slug: 'liked-wrong-fount',
      hoursAgo: 4 * DAY,
      html: like(link('letterpress', 'spaces-made-of-metal'), 'The spaces are made of metal too'),
    },
    {
      slug: 'one-field',
      title: 'A year of looking at one field',
      hoursAgo: 12 * DAY,
      html: `<p>Last winter I gave up going to better places. Every morning I have walked to the same gate and
looked at the same nine acres for ten minutes, and written one line.</p>
<p>For a month the lines were about the weather. Then they were about a hare. By April I knew which corner
thawed first and which post the kestrel preferred, and I had begun to feel that I was missing things when I went
away for the weekend.</p>
<p>Priya does <a href="${link('smallhours', 'the-same-moon')}">the same with the moon</a>, and says that it takes
about a year to run out of what you expected to see. After that you can start.</p>`,
    },
  ],
});
