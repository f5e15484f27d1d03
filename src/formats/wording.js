import moment from 'moment';

const STEPS = [
  ['d', 86_400_000],
  ['h', 3_600_000],
  ['m', 60_000],
];
const WEEK = 7 * STEPS[0][1];

/** '1 post', '1,200 posts' */
export const counted = (count, noun, plural = `${noun}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? noun : plural}`;

export const dateOf = (time, now = Date.now()) =>
  moment(time).format(moment(time).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');

/** '5h ago', or a date after seven days. */
export function ageOf(time, now = Date.now()) {
  if (now - time >= WEEK) return dateOf(time, now);
  const [unit, length] = STEPS.find(([, ms]) => now - time >= ms) ?? [];
  return unit ? `${Math.floor((now - time) / length)}${unit} ago` : 'Just now';
}

export function sizeOf(bytes) {
  const megabytes = bytes / 1024 ** 2;
  if (megabytes < 1) return `${Math.ceil(bytes / 1024)} KB`;
  return megabytes < 1024 ? `${megabytes.toFixed(1)} MB` : `${(megabytes / 1024).toFixed(2)} GB`;
}
