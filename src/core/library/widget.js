import debounce from 'lodash/debounce.js';
import { nameOf } from '../reading/citation.js';

const MOST_POSTS = 8;
const LONGEST_TITLE = 120;
const QUIET_MS = 1500;
const SHOWN_TABLES = ['items', 'sources', 'opened_posts', 'reading_days'];

/** All that a widget shows. It holds no null, which iOS cannot store. */
export async function widgetSnapshot(app) {
  const { days, endsAt } = await app.streak();
  const posts = await app.posts.page({}, { limit: MOST_POSTS });
  return {
    theme: app.settings.get('theme'),
    streakDays: days,
    streakEndsAt: days > 0 ? endsAt : 0,
    posts: posts.map((post) => ({
      title: [...nameOf(post)].slice(0, LONGEST_TITLE).join(''),
      source: post.sourceTitle ?? '',
      unread: !post.readAt,
      link: `blogrssreader://post/${encodeURIComponent(post.id)}`,
    })),
  };
}

/** Hands `app.platform.widget.show` a snapshot whenever it differs from the last. Widgets never open the database. */
export function keepWidgetFresh(app) {
  let shown = null;
  async function show() {
    const snapshot = await widgetSnapshot(app);
    if (JSON.stringify(snapshot) === shown) return;
    await app.platform.widget.show(snapshot);
    shown = JSON.stringify(snapshot);
  }
  // As a job it is awaited, so a background refresh cannot end before the widget has its posts.
  app.jobs.add('widget', show, { last: true });

  const showSoon = debounce(() => app.jobs.runOnly('widget'), QUIET_MS, { leading: true });
  const stop = app.db.subscribe(SHOWN_TABLES, showSoon);
  app.events.on('settings', showSoon);
  app.events.on('close', () => (stop(), showSoon.cancel()));
}
