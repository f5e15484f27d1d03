import { addressesIn } from '../../formats/address.js';
import { escapeHtml, textToHtml } from '../../formats/html/escapeHtml.js';

/** Plain mail text as HTML in which the addresses are links. */
export const linkedHtml = (text) =>
  textToHtml(text).replace(/https?:\/\/(?:(?!&(?:lt|gt|quot);)[^\s<])+/g, (written) => {
    const [address] = addressesIn(written.replaceAll('&amp;', '&').replaceAll('&#39;', "'"));
    if (!address) return written;
    const shown = escapeHtml(address);
    return `<a href="${shown}">${shown}</a>${written.slice(shown.length)}`;
  });
