import { emblem } from '../pictures/index.js';
import { DAY, figure } from './parts.js';

export const courier = () => ({
  name: 'courier',
  title: 'The Harbour Courier',
  description: 'News from the made-up town of Saltby.',
  format: 'rss',
  avatar: emblem('#1f5673', '#fbfaf5'),
  posts: [
    {
      slug: 'ferry-returns',
      title: 'Saltby ferry returns after a winter in dry dock',
      author: 'Nora Quill',
      hoursAgo: 1.2,
      image: '/pictures/harbour.png',
      html: `<p>The <i>Curlew</i> made her first crossing in eleven weeks this morning, carrying forty passengers, nine
bicycles and a cello.</p>
${figure('harbour', 'A red and white ferry on blue water', 'The Curlew leaving the north quay.')}
<p>The sixty-year-old ferry has a new electric motor, and is now so quiet that the crew have been asked to ring a
bell on approach. Crossings run every half hour from seven, tide permitting.</p>
<p>“She handles just the same,” said her skipper. “But I can hear what the passengers are saying, which I was not
prepared for.”</p>`,
    },
    {
      slug: 'sea-wall',
      title: 'Council votes to let the old sea wall go',
      author: 'Sam Adeyemi',
      hoursAgo: 8,
      html: `<p>Ninety acres of grazing will be given back to the tide, after councillors voted by seven to four to breach
the eastern sea wall and not to raise it.</p>
<p>Engineers told the meeting that a salt marsh would take more force out of a winter storm than concrete, and
would repair itself. The coast path will move inland, along the drove road. Work begins in September.</p>`,
    },
    {
      slug: 'library-hours',
      title: 'Library to open on Sundays, and to lend ladders',
      author: 'Nora Quill',
      hoursAgo: 2 * DAY + 9,
      html: `<p>Saltby Library will open on Sunday afternoons from next month, and is adding forty tools to its catalogue.
The ladders may be renewed twice. The librarian asks that they not be returned through the slot.</p>`,
    },
  ],
});

export const ledger = () => ({
  name: 'ledger',
  title: 'The Evening Ledger',
  description: 'Made-up news of science and business.',
  format: 'atom',
  avatar: emblem('#22303c', '#d9a441'),
  posts: [
    {
      slug: 'seed-bank',
      title: 'Inside the seed bank that plans in centuries',
      author: 'Helen Voss',
      hoursAgo: 5,
      paywalled: true,
      html: `<p>Behind two steel doors, at eighteen degrees below freezing, eleven thousand kinds of barley are waiting for
a climate that suits them.</p>
<p>This post is for paid subscribers. Subscribe to continue reading.</p>`,
    },
    {
      slug: 'exchange-closes',
      title: 'Crypto exchange closes, leaving its office plants to creditors',
      author: 'Marcus Bell',
      hoursAgo: 7,
      html: `<p>A Crypto exchange that once sponsored the Saltby regatta has stopped trading. Administrators say that its
most liquid asset is a watering can, and that the ferns are in good condition.</p>`,
    },
    {
      slug: 'dark-sky',
      title: 'Town dims its street lamps and finds the Milky Way',
      author: 'Helen Voss',
      hoursAgo: DAY + 8,
      html: `<p>A trial that turns street lamps down after midnight has cut the lighting bill by a third, with no change in
accidents or crime.</p>
<p>The astronomy club reports four times as many stars from the market square. Two residents rang the council
about a pale cloud that would not move, and were told that it was the galaxy.</p>`,
    },
  ],
});
