import { portrait } from '../pictures/index.js';
import { DAY, figure, table } from './parts.js';

export const workbench = (link) => ({
  name: 'workbench',
  title: 'The Workbench',
  description: 'Small machines and smaller programs.',
  author: 'Tomas Reed',
  email: 'tomas@workbench.example',
  format: 'atom',
  avatar: portrait({ ground: '#f0d9a8', skin: '#c68e63', hair: '#2b2622', shirt: '#b3402f', glasses: true }),
  recommends: ['marsh', 'crumb', 'letterpress'],
  posts: [
    {
      slug: 'one-screw',
      hoursAgo: 6,
      html: `<p>Put the radio back together and have one screw left over. It works perfectly. I have taped the
screw to the back, so that it can feel involved.</p>`,
    },
    {
      slug: 'tide-clock',
      title: 'A tide clock that knows about the wind',
      hoursAgo: DAY + 3,
      image: '/pictures/clock.png',
      inReplyTo: link('marsh', 'tide-tables'),
      html: `<p>Ada wrote about <a class="u-in-reply-to" href="${link('marsh', 'tide-tables')}">what the tide tables
leave out</a>, and meant it as an argument for paying attention. I am afraid I took it as a specification.</p>
${figure('clock', 'A round wooden clock with one dark hand and one red hand', 'The dark hand is the moon’s opinion. The red one is the weather’s.')}
<h2>The correction</h2>
<p>An ordinary tide clock goes round once in twelve hours and twenty-five minutes. Mine has a second hand, driven
by a barometer and a wind vane on the shed. The whole of its intelligence is this:</p>
<pre><code class="language-js">function surgeInCentimetres({ pressure, windSpeed, windFrom }) {
  const lift = 1013 - pressure; // about a centimetre a millibar
  const onshore = Math.cos(radians(windFrom - ESTUARY_MOUTH));

  return lift + WIND_FACTOR * windSpeed ** 2 * onshore;
}</code></pre>
<p>I found <code>WIND_FACTOR</code> by the scientific method of changing it until I stopped being annoyed.</p>
<h2>Does it work?</h2>
<p>I ran it against five tides from the margins of Ada’s yellow book.</p>
${table(
  [
    'Tide',
    'Pressure (mb)',
    'Wind',
    'Speed (knots)',
    'Table (m)',
    'Clock (m)',
    'Measured (m)',
    'State of boots',
  ],
  ['Monday', 1021, 'South-west', 8, '3.80', '3.70', '3.72', 'Dry'],
  ['Tuesday', 1009, 'West', 14, '3.95', '3.99', '4.03', 'Dry'],
  ['Wednesday', 994, 'North-west', 22, '4.05', '4.38', '4.33', 'Damp'],
  ['Thursday', 983, 'North', 31, '4.10', '4.79', '4.86', 'Carried'],
  ['Friday', 1002, 'North-east', 12, '4.00', '4.15', '4.21', 'Still damp'],
)}
<p>The table’s worst miss is 76 centimetres and the clock’s is 7. The redshank, I am told, were exactly right
every time, and run on worms.</p>
<p>The dial was printed by Oskar at <a href="${link('letterpress')}">Wrong Fount</a>, who refused to let me choose
the numerals.</p>`,
    },
    {
      slug: 'finished-software',
      title: 'In praise of programs that are finished',
      hoursAgo: 3 * DAY + 2,
      html: `<p>The program that waters my tomatoes is forty lines long and has not changed in nine years. By the
standards of my trade it is abandoned. By the standards of the tomatoes it is going rather well.</p>
<p>We have no good word for software that is done. A chair that needs no further work is called a chair.</p>
<h2>How to finish something</h2>
<ul><li>Decide what it is for, in a sentence with no <em>and</em> in it.</li>
<li>Keep its data in a file that you could read aloud.</li>
<li>When you think of a feature, go for a walk. <a href="${link('footpaths', 'the-drove-road')}">This one</a> is
about the right length.</li></ul>
<p>Oskar says <a href="${link('letterpress', 'spaces-made-of-metal')}">much the same about type</a>: most of the craft is in the
parts that leave no mark.</p>`,
    },
    {
      slug: 'sharpening',
      title: 'Sharpen it before you need to',
      hoursAgo: 19 * DAY,
      html: `<p>A chisel never becomes blunt. It is sharp, and then it is nearly sharp, and then for several weeks
you believe that you have got worse at woodwork.</p>
<p>The cure was to leave the stone out on the bench, wet, where the chisel has to pass it on the way back to the
rack. Thirty seconds each time. I have since been looking for other things that I think are failings of
character and are really a matter of where the stone is kept.</p>`,
    },
  ],
});
