import { addAtproto, addMastodon } from './index.js';

/** Both networks, each with a few made-up people. */
export function addSampleNetworks(web) {
  const mastodon = addMastodon(web, 'mastodon');
  const atproto = addAtproto(web, 'atproto');
  const picture = (name, alt) => ({ url: mastodon.address(`/pictures/${name}.png`), alt });
  const essay = web.address('marsh', '/posts/tide-tables');

  const onMastodon = [
    {
      by: 'heron',
      hoursAgo: 0.3,
      text: `The best thing I have read on the tide all year, footnotes included.\n\n${essay}`,
    },
    {
      by: 'heron',
      hoursAgo: 2,
      text: 'The geese came in at dusk, a week early.',
      pictures: [picture('geese', 'A line of geese over a marsh')],
    },
    {
      by: 'bookworm',
      hoursAgo: 0.6,
      warning: 'The ending of a novel',
      text: 'The lighthouse keeper wrote the letters.',
    },
    { by: 'bargains', hoursAgo: 1, text: 'WIN a FREE boat!!! Send us your address today.' },
    { by: 'ferryman', sharedBy: 'heron', hoursAgo: 9, text: 'The winter ferry timetable starts on Monday.' },
  ];
  const onAtproto = [
    {
      by: 'baker',
      hoursAgo: 0.4,
      text: 'Marmalade weekend. The loaf is for quality control.',
      pictures: [picture('oranges', 'Oranges on a table'), picture('loaf', 'A round loaf')],
    },
    { by: 'stargazer', hoursAgo: 3, text: 'A spring tide and a full moon, as promised. 🌕' },
    {
      by: 'stargazer',
      hoursAgo: 12,
      text: 'Not for anyone afraid of the dark.',
      sensitive: true,
      pictures: [picture('night', 'A night sky')],
    },
    { by: 'followers', hoursAgo: 5, text: 'Get 10,000 followers overnight. Ask me how.' },
  ];
  onMastodon.forEach(mastodon.addPost);
  onAtproto.forEach(atproto.addPost);

  mastodon.trends.push(
    { title: 'What the tide tables leave out', url: essay },
    { name: 'SampleSunday', url: mastodon.address('/tags/SampleSunday') },
  );
  atproto.trends.push({ topic: 'Marmalade (sample)', link: '/search?q=marmalade' });
  return { mastodon, atproto };
}
