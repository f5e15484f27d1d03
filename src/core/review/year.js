import { selectStreakDays } from '../../db/streakDays.js';
import * as stored from '../../db/years.js';
import { longestStreak } from './streaks.js';

const TOP_PEOPLE = 5;

/** Reads only the records of reading, never the posts, so clearing those changes nothing. */
export const createYearReview = ({ db, readingDays }) => ({
  /** This year and each other with any reading, latest first, as text. */
  async years() {
    const dates = [readingDays.today(), ...(await selectStreakDays(db)).map(({ date }) => date)];
    const years = [
      ...dates.map((date) => date.slice(0, 4)),
      ...(await stored.selectYearsWithFinishedBooks(db)),
    ];
    return [...new Set(years)].sort().reverse();
  },

  async of(year) {
    const months = Array(12).fill(0);
    for (const { month, articles } of await stored.selectArticlesByMonth(db, year))
      months[month - 1] = articles;
    const days = (await selectStreakDays(db)).filter(({ date }) => date.startsWith(`${year}-`));
    return {
      months,
      articles: months.reduce((sum, articles) => sum + articles),
      daysRead: days.length,
      longestStreak: longestStreak(days),
      books: await stored.selectFinishedBooks(db, year),
      people: await stored.selectMostReadPeople(db, year, TOP_PEOPLE),
    };
  },
});
