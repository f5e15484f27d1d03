import { portrait } from '../pictures/index.js';
import { DAY, figure } from './parts.js';

export const smallhours = () => ({
  name: 'smallhours',
  title: 'Small Hours',
  description: 'Astronomy from a back garden.',
  author: 'Priya Nair',
  format: 'rss',
  summaryOnly: true,
  avatar: portrait({ ground: '#9ea3d4', skin: '#b47c54', hair: '#17141f', shirt: '#1b2048', hairLength: 56 }),
  posts: [
    {
      slug: 'twenty-minutes-of-dark',
      title: 'The best telescope is twenty minutes of dark',
      hoursAgo: 9,
      image: '/pictures/night.png',
      summary: 'People ask me what to buy. I tell them a deckchair, and they think that I am joking…',
      html: `<p>People ask me what to buy. I tell them a deckchair, and they think that I am joking, so here is the
longer answer, which ends in the same place.</p>
${figure('night', 'A small observatory under the Milky Way', 'The club’s dome, on the one clear night in November.')}
<p>When you step outside, your pupils open in a few seconds, and you suppose that your eyes have adjusted. They
have barely begun. The slow change is chemical: the rods at the back of the eye rebuild a pigment that daylight
keeps bleaching away, and they take twenty or thirty minutes over it. At the end you are thousands of times more
sensitive than you were at the kitchen door. No eyepiece in the catalogue will do as much.</p>
<h2>Look slightly away</h2>
<p>The centre of your gaze has almost no rods in it. To see something faint, look a little to one side and attend
to the place where you are not looking. A galaxy will appear there, and vanish when you turn to greet it. It
takes practice, and is good training for dealing with cats.</p>
<h2>Leave the phone indoors</h2>
<p>One glance at a bright screen undoes much of the wait. This is the real difficulty of the hobby, and, I have
come to think, the real point of it. For twenty minutes there is nothing to do and nothing to see. Then, without
anything having happened, the sky is full.</p>`,
    },
    {
      slug: 'the-same-moon',
      title: 'Drawing the same moon a hundred times',
      hoursAgo: 14 * DAY,
      image: '/pictures/moon.png',
      summary: 'A photograph takes the moon in a hundredth of a second. A pencil takes an hour, and…',
      html: `<p>A photograph takes the moon in a hundredth of a second. A pencil takes an hour, and in that hour the
shadows move, so every drawing is of a moon that never quite existed. I have now made a hundred of them.</p>
${figure('moon', 'A full moon over a dark ridge')}
<p>The first thirty are drawings of what I knew: round craters, evenly spread, like a cheese in a cartoon. It took
about a year to run out of what I expected to see. The craters near the edge are ovals. The seas have shores, and
wrinkles, and faint drowned rings where something older shows through.</p>
<p>None of the drawings is good, and I would not part with one. Each is a receipt for an hour in which I looked at
a single thing, and I can remember every one of those hours, which is more than I can say for the rest of the
year.</p>`,
    },
  ],
});
