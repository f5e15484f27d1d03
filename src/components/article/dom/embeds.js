import { hostOf, resolveAddress } from '../../../formats/address';
import { ADDED } from './textMap';

// YouTube's player refuses to run without a referrer, and the reader sends none.
const NEEDS_REFERRER = /(^|\.)youtube(-nocookie)?\.com$/;

/** Swaps a tapped embed for its player. Returns false when it has to open as a page instead. */
export function playEmbed(link, mayLoad) {
  const player = resolveAddress(link.dataset.embed);
  // With the app's own origin, `allow-same-origin` would undo the sandbox.
  if (!player || !mayLoad(player) || new URL(player).origin === location.origin) return false;
  if (NEEDS_REFERRER.test(hostOf(player))) return false;

  const frame = document.createElement('iframe');
  frame.setAttribute(ADDED, '');
  frame.setAttribute('sandbox', 'allow-scripts allow-same-origin allow-presentation');
  frame.setAttribute('allow', 'fullscreen; picture-in-picture; encrypted-media');
  Object.assign(frame, { title: link.textContent, referrerPolicy: 'no-referrer', src: player });
  link.before(frame);
  // Some sites refuse to be framed, so the link stays as the way to their page.
  link.className = 'embed-source';
  delete link.dataset.embed;
  return true;
}
