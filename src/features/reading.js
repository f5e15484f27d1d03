import { episodeOf, videoOf } from '../core/reading/media';
import { clockTime } from '../formats/clockTime';
import { Keys } from '../screens/keys/Keys';
import { PlayerSlot } from '../screens/player/PlayerSlot';
import { lazyPart } from './lazyPart';

const loadReader = () => import('../screens/reader/Reader');
const loadAnnotations = () => import('../screens/annotations/AnnotationList');

const PostScreen = lazyPart(loadReader, 'PostScreen');
const NoteScreen = lazyPart(() => import('../screens/annotations/NoteScreen'), 'NoteScreen');
const VideosScreen = lazyPart(() => import('../screens/videos/VideosScreen'), 'VideosScreen');
const RecentTab = lazyPart(() => import('../screens/annotations/RecentTab'), 'RecentTab');
const VideoSettings = lazyPart(() => import('../screens/videos/VideoSettings'), 'VideoSettings');

function mediaBadge(post) {
  const [episode, video] = [episodeOf(post), videoOf(post)];
  const { seconds } = episode ?? video ?? {};
  const label = (kind) => (seconds ? `${kind} · ${clockTime(seconds)}` : kind);
  if (episode) return { icon: 'headset', label: label('Episode') };
  return video && { icon: 'play-circle', label: label('Video') };
}

export const reading = {
  routes: [
    { name: 'Post', path: 'post/:id', tab: 'Feeds', hidesTabs: true, component: PostScreen },
    {
      name: 'PostNote',
      path: 'post/:id/note',
      title: 'Note',
      tab: 'Saved',
      hidesTabs: true,
      component: NoteScreen,
    },
    { name: 'Videos', path: 'videos', component: VideosScreen },
  ],
  savedTabs: [
    {
      key: 'highlights',
      label: 'Highlights',
      order: 20,
      component: lazyPart(loadAnnotations, 'HighlightsTab'),
    },
    { key: 'notes', label: 'Notes', order: 30, component: lazyPart(loadAnnotations, 'NotesTab') },
    { key: 'recent', label: 'Recent', order: 50, component: RecentTab },
  ],
  settingsSections: [{ order: 30, component: VideoSettings }],
  cardBadges: [
    {
      tables: [],
      load: (_, posts) =>
        Object.fromEntries(posts.map((post) => [post.id, mediaBadge(post)]).filter(([, badge]) => badge)),
    },
  ],
  tabBarParts: [{ component: PlayerSlot }],
  overlays: [{ component: Keys }],
};
