export { addAtproto } from './atproto.js';
export { addMastodon } from './mastodon.js';
