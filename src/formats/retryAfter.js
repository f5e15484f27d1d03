/** The time that a Retry-After header names, in seconds or as a date, or null if that is not after `now`. */
export function retryAfterTime(header, now) {
  const time = /^\s*\d+\s*$/.test(header) ? now + header * 1000 : Date.parse(header);
  return time > now ? time : null;
}
