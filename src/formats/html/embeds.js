import { hostOf } from '../address.js';

const YOUTUBE =
  /^https?:\/\/(?:(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:embed\/|v\/|shorts\/|watch\?(?:[^#]*&)?v=)|youtu\.be\/)(?!videoseries|live_stream)([\w-]{11})(?![\w-])/;
const VIMEO = /^https?:\/\/player\.vimeo\.com\/video\/(\d+)/;

export function youTubeId(url) {
  return YOUTUBE.exec(url ?? '')?.[1] ?? null;
}

/** For a framed address: the player to load on a tap, the page to open instead, and what to call it. */
export function describeEmbed(url) {
  const videoId = youTubeId(url);
  if (videoId) {
    const start = /[?&](?:start|t)=(\d+)/.exec(url)?.[1];
    return {
      player: `https://www.youtube-nocookie.com/embed/${videoId}${start ? `?start=${start}` : ''}`,
      page: `https://www.youtube.com/watch?v=${videoId}${start ? `&t=${start}` : ''}`,
      label: 'Video on YouTube',
    };
  }
  const vimeoId = VIMEO.exec(url)?.[1];
  if (vimeoId) return { player: url, page: `https://vimeo.com/${vimeoId}`, label: 'Video on Vimeo' };
  return { player: url, page: url, label: `Content from ${hostOf(url)}` };
}
