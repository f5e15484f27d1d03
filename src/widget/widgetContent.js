import pick from 'lodash/pick';
import { PALETTES } from '../theme/tokens';

/** As in app.json. */
export const WIDGET_NAME = 'LatestPosts';

/** What both widgets draw at the time `now`. The streak lapses by itself, with the app closed. */
export function widgetContent({ theme, streakDays = 0, streakEndsAt = 0, posts = [] }, now) {
  const colorsFor = (system) =>
    pick(PALETTES[theme] ?? PALETTES[system], ['surface', 'text', 'quiet', 'primary']);
  return {
    streak: now < streakEndsAt ? `${streakDays}-day streak` : 'No streak',
    posts,
    light: colorsFor('light'),
    dark: colorsFor('dark'),
  };
}
