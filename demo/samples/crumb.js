import { portrait } from '../pictures/index.js';
import { DAY, figure, like } from './parts.js';

export const crumb = (link) => ({
  name: 'crumb',
  title: 'Crumb & Crust',
  description: 'A home baker’s notebook.',
  author: 'Ines Okafor',
  email: 'ines@crumb.example',
  format: 'json',
  avatar: portrait({ ground: '#e9b7a3', skin: '#8a5638', hair: '#1f1a18', shirt: '#d9a441', hairLength: 22 }),
  recommends: ['daftar', 'sanpo', 'footpaths'],
  posts: [
    {
      slug: 'marmalade',
      title: 'Marmalade is a way of keeping January',
      hoursAgo: 2,
      image: '/pictures/oranges.png',
      html: `<p>Bitter oranges are in the shops for three weeks, and are no use for anything else. I like an
ingredient that knows its own mind.</p>
${figure('oranges', 'Oranges among dark green leaves')}
<h2>For six jars</h2>
<ul><li>1 kg bitter oranges</li><li>2 kg sugar</li><li>1 lemon</li><li>An afternoon that you had no plans
for</li></ul>
<p>Simmer the fruit whole in two litres of water until a spoon handle goes through the skin. Scoop the insides
back into the pan, boil them for ten minutes and strain. Cut the peel as thick as you dare, add it with the
sugar and the lemon’s juice, and boil hard until a drop wrinkles on a cold saucer.</p>
<p>Then wait a quarter of an hour before you fill the jars, or the peel will all float to the top. It is the only
hard part. The labels are from <a href="${link('letterpress')}">Wrong Fount</a>, and are better than the
marmalade.</p>`,
    },
    {
      slug: 'baking-by-the-tide',
      title: 'Baking by the tide',
      hoursAgo: 15,
      image: '/pictures/loaf.png',
      html: `<p>I read about <a href="${link('workbench', 'tide-clock')}">Tomas’s tide clock</a> with floury hands and a
sense of recognition. Every bread recipe is a tide table. “Leave for four hours” is what the dough would do if
there were no such thing as a kitchen.</p>
${figure('loaf', 'A round loaf with four slashes, on a white plate', 'Six hours and ten minutes, on a cold day.')}
<p>Five degrees colder and the four hours are six. New flour, a lazy starter, a window left open: all weather.
The signs are better than the clock, and there are three of them here too. The dough domes at the edge of the
bowl. It wobbles when you nudge it. It smells of yoghurt and not yet of vinegar.</p>
<p>As it happens, in a cold house that takes about as long as the sea takes to come in. So, Ada: mix at low
water, and go for your walk.</p>`,
    },
    {
      slug: 'liked-tide-tables',
      hoursAgo: 2 * DAY,
      html: like(link('marsh', 'tide-tables'), 'What the tide tables leave out'),
    },
    {
      slug: 'starter',
      hoursAgo: 5 * DAY,
      html: `<p>A neighbour asked how old my starter is. Eleven years, I said, though none of the flour in it is older
than Tuesday. She said that the same is true of the village.</p>`,
    },
  ],
});
