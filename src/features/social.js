import { lazyPart } from './lazyPart';

const section = (name) => lazyPart(() => import('../screens/networks/NetworkSections'), name);
const part = (name) => lazyPart(() => import('../screens/networks'), name);

export const social = {
  accountSections: [
    { key: 'mastodon', component: section('MastodonSection'), order: 60 },
    { key: 'atproto', component: section('AtprotoSection'), order: 61 },
  ],
  networkCards: [{ component: part('SocialPostCard') }],
  hiddenSections: [{ component: part('TurnedAway') }],
};
