import { chimes, servedInRanges, tideVideo } from '../media/recordings.js';
import { PICTURE_FILES } from '../pictures/index.js';
import { DAY, figure } from '../samples/parts.js';

export function addPodcast(web) {
  const enclosure = { url: web.address('wireless', '/chimes.wav'), type: 'audio/wav' };
  web.override('wireless', '/chimes.wav', servedInRanges(enclosure.type, chimes(120)));
  const episode = (title, hoursAgo, words) => ({ title, hoursAgo, enclosure, html: `<p>${words}</p>` });
  return web.addBlog({
    name: 'wireless',
    title: 'Harbour Wireless (sample)',
    author: 'June Pell',
    posts: [
      episode(
        'The bells of the drowned church',
        5,
        'Two minutes of sample chimes, to try seeking and speed.',
      ),
      episode('A wind harp on the sea wall', 7 * DAY, 'Leave halfway, and it starts there next time.'),
    ],
  });
}

export function addVideoChannel(web) {
  const enclosure = { url: web.address('reel', '/tide.webm'), type: 'video/webm' };
  web.override('reel', '/tide.webm', servedInRanges(enclosure.type, tideVideo()));
  const film = (title, hoursAgo, picture) => ({
    title,
    hoursAgo,
    enclosure,
    html: `<p>A few seconds of sample video.</p>${figure(picture, 'A still from the film')}`,
  });
  return web.addBlog({
    name: 'reel',
    title: 'Slow Reel (sample)',
    author: 'Omar Finch',
    format: 'atom',
    files: PICTURE_FILES,
    posts: [
      film('The tide comes into the harbour', 9, 'harbour'),
      film('Geese over the saltings at dawn', 3 * DAY, 'geese'),
      film('One night, one hill', 12 * DAY, 'night'),
    ],
  });
}

export function start({ web }) {
  const lines = [
    `A podcast:        ${addPodcast(web).url}`,
    `A video channel:  ${addVideoChannel(web).url}  (Settings > Show Videos tab)`,
  ];
  return { lines, close() {} };
}
