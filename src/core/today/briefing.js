import { DAY } from '../clock.js';

export const MOST_ON_TODAY = 50;

/** Unread posts of the last seven days: people's first, then the media's, each newest first. */
export const todayScope = (now) => ({ unread: true, since: now - 7 * DAY, peopleFirst: true });
