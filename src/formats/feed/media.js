import { child, childrenNamed, textOf } from '../xml/readXml.js';
import { address } from './links.js';

const TYPES = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  ogg: 'audio/ogg',
  opus: 'audio/ogg',
  wav: 'audio/wav',
  mp4: 'video/mp4',
  m4v: 'video/mp4',
  mov: 'video/quicktime',
  webm: 'video/webm',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  pdf: 'application/pdf',
};
const TYPE_BY_EXTENSION = new Map(Object.entries(TYPES));

export function positiveNumber(written) {
  const number = Math.round(Number(written));
  return number > 0 && Number.isSafeInteger(number) ? number : null;
}

/** "1:02:03", "62:03" or "3723". */
function readSeconds(duration) {
  return positiveNumber(duration?.split(':').reduce((total, part) => total * 60 + Number(part), 0));
}

export function enclosure({ url, type, bytes, seconds }) {
  const written = type?.includes('/') && type !== 'application/octet-stream' ? type.toLowerCase() : '';
  const extension = /\.(\w{3,4})(?:[?#]|$)/.exec(url)?.[1].toLowerCase();
  return {
    url,
    type: written || (TYPE_BY_EXTENSION.get(extension) ?? ''),
    bytes: positiveNumber(bytes),
    seconds: positiveNumber(seconds),
  };
}

export const isPlayable = ({ type }) => type.startsWith('audio/') || type.startsWith('video/');
export const isImage = ({ type }) => type.startsWith('image/');

/** An item's attached files and its picture, from RSS, Atom, Media RSS and iTunes fields. */
export function readMedia(item, links, base) {
  const files = new Map();
  const add = (written, type, bytes, duration) => {
    const url = address(written, base);
    if (url && !files.has(url))
      files.set(url, enclosure({ url, type, bytes, seconds: readSeconds(duration) }));
  };
  let picture;
  let contentPicture;
  let duration;

  const visit = (element) => {
    const { name, attributes } = element;
    if (name === 'enclosure') add(attributes.url ?? textOf(element), attributes.type, attributes.length);
    else if (name === 'itunes:duration') duration = textOf(element);
    else if (name === 'media:thumbnail') picture ??= attributes.url;
    else if (name === 'itunes:image') picture ??= attributes.href;
    else if (name === 'media:group') element.children.forEach(visit);
    else if (name === 'media:content' && attributes.url) {
      const file = enclosure({ url: attributes.url, type: attributes.type });
      const kind = attributes.medium ?? file.type.split('/')[0];
      // WordPress lists the author's avatar among a post's pictures.
      if ((kind === 'image' || !kind) && !attributes.url.includes('gravatar.com/'))
        contentPicture ??= attributes.url;
      if (isPlayable(file)) add(attributes.url, file.type, attributes.filesize, attributes.duration);
      childrenNamed(element, 'media:thumbnail').forEach(visit);
    }
  };
  for (const link of links) if (link.rel === 'enclosure') add(link.url, link.type, link.length);
  item.children.forEach(visit);

  const enclosures = [...files.values()];
  const episode = enclosures.find(isPlayable);
  if (episode) episode.seconds ??= readSeconds(duration);
  return { enclosures, imageUrl: address(contentPicture ?? picture, base) };
}

export function mediaField(item, name) {
  return (
    child(item, name) ?? child(child(item, 'media:group'), name) ?? child(child(item, 'media:content'), name)
  );
}
