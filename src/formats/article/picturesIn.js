import { Parser } from 'htmlparser2';

/** The web addresses of the images in cleaned HTML, in reading order. */
export function picturesIn(html) {
  const addresses = [];
  const onopentag = (name, { src }) => name === 'img' && /^https?:/.test(src) && addresses.push(src);
  new Parser({ onopentag }).end(html);
  return addresses;
}
