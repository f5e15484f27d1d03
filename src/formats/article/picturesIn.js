import { scanHtml } from '../html/scanHtml.js';

/** The addresses of the images in cleaned HTML, in reading order. */
export function picturesIn(html) {
  const addresses = [];
  scanHtml(html, { open: (name, { src }) => name === 'img' && addresses.push(src), close() {}, text() {} });
  return addresses;
}
