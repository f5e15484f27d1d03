import { addSampleNetworks } from '../networks/samples.js';

export function start({ web }) {
  const { mastodon, atproto } = addSampleNetworks(web);
  const token = mastodon.auth.issueToken('read write', 'sample-token');
  return {
    lines: [
      `Mastodon: in Accounts, give the server ${mastodon.url} (sign in, or paste the token ${token}).`,
      `Bluesky: server and website ${atproto.url}, handle ${atproto.handle}, app password ${atproto.password}.`,
      'Their sample posts join People > Neighbourhood. One account on each is spam, to block or report.',
    ],
    close() {},
  };
}
