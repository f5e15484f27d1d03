import { portrait } from '../pictures/index.js';
import { DAY, figure } from './parts.js';

export const letterpress = (link) => ({
  name: 'letterpress',
  title: 'Wrong Fount',
  description: 'Letterpress printing in a garage.',
  author: 'Oskar Lind',
  email: 'oskar@letterpress.example',
  format: 'atom',
  avatar: portrait({ ground: '#d8cdb6', skin: '#f0c8a8', hair: '#f1eee8', shirt: '#22303c', glasses: true }),
  recommends: ['workbench', 'footpaths'],
  posts: [
    {
      slug: 'numerals',
      title: 'Why Tomas was not allowed to choose the numerals',
      hoursAgo: 22,
      html: `<p>For the record, the numerals that he wanted on <a href="${link('workbench', 'tide-clock')}">the tide clock</a>
were designed for petrol pumps. A dial is read from across a room by someone looking for their other boot. It
needs a six that could never be an eight.</p>`,
    },
    {
      slug: 'spaces-made-of-metal',
      title: 'The spaces are made of metal too',
      hoursAgo: 6 * DAY,
      image: '/pictures/type.png',
      html: `<p>What surprises visitors is the weight of the blank parts. On a screen, a space is where nothing is. Here it
is a piece of lead that someone has to pick up.</p>
${figure('type', 'Circles, squares and triangles printed in four inks', 'A proof of the ornaments drawer.')}
<p>A page of poetry is mostly spacing, and takes two hands to lift. I think that everyone who writes should carry
one across a room, once.</p>`,
    },
  ],
});

export const footpaths = () => ({
  name: 'footpaths',
  title: 'Rights of Way',
  description: 'Walking every footpath on one map.',
  author: 'Mei Callow',
  format: 'json',
  avatar: portrait({ ground: '#c3c79a', skin: '#e8bf98', hair: '#3b2c26', shirt: '#47744f', hairLength: 30 }),
  posts: [
    {
      slug: 'the-drove-road',
      title: 'Path 41: the drove road',
      hoursAgo: 8 * DAY,
      image: '/pictures/hills.png',
      html: `<p>Four miles, and forty feet between the hedges, because it was built for cattle who were in no hurry. It is the
only road I know that was designed to be eaten.</p>
${figure('hills', 'Green hills with scattered trees under an orange sun')}
<p>Start behind the chapel and keep the wind on your left ear. The second stile bites. At the end there is a bench,
the whole estuary, and nothing to buy.</p>`,
    },
    {
      slug: 'path-40',
      title: 'Path 40: eleven yards',
      hoursAgo: 16 * DAY,
      html: `<p>The shortest path on the map runs between a bakery and a wall, and leads to a pump that was removed in 1931.
I walked it in both directions, to be thorough.</p>`,
    },
  ],
});
