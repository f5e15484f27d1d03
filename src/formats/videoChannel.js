import { hostOf } from './address.js';

const YOUTUBE = /^(?:(?:m|music)\.)?youtube\.com$|^youtu\.be$/;
const FEEDS = 'https://www.youtube.com/feeds/videos.xml';

/**
 * The feed of the YouTube channel or playlist that `url` names, or null. A handle's address (`/@name`) does not
 * hold the channel's id: fetch that page and pass its canonical link.
 */
export function videoChannelFeed(url) {
  if (!YOUTUBE.test(hostOf(url) ?? '')) return null;
  // Mixes (RD…) and a viewer's own lists (WL, LL) have no feed.
  const playlist = url.match(/[?&]list=((?!RD)[\w-]{12,})/)?.[1];
  if (playlist) return `${FEEDS}?playlist_id=${playlist}`;
  const channel = url.match(/\/channel\/(UC[\w-]+)/)?.[1];
  return channel ? `${FEEDS}?channel_id=${channel}` : null;
}
