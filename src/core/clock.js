export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** `now` is the wall clock. `stamp` dates a change: it never repeats or runs backwards. */
export function createClock(now) {
  let latest = 0;
  return {
    now,
    stamp: () => (latest = Math.max(now(), latest + 1)),
  };
}
