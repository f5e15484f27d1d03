import { monthNumber, ZONE_HOURS } from './dates/names.js';

const ISO = /^(\d{4})-(\d\d)-(\d\d)T(\d\d):(\d\d):(\d\d)(\.\d+)?(?:Z|([+-])(\d\d):?(\d\d))$/;
const RFC_822 = /^\w{3}, (\d\d?) ([A-Za-z]{3}) (\d{4}) (\d\d):(\d\d):(\d\d) (?:GMT|([+-])(\d\d)(\d\d))$/;
const TIME = /(\d\d?):(\d\d?)(?::(\d\d?)([.,]\d+)?)?(?: ?([ap])\.?m\b\.?)?/;
const OFFSET = /^ ?(?:[a-z]{1,4} ?)?([+-]) ?(\d\d?):?(\d\d)?(?!\d)/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d):?(\d\d):?(\d\d))?(?!\d)/;
const LONGEST_DATE = 100;

const offsetMinutes = (sign, hours, minutes) =>
  sign ? (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes ?? 0)) : 0;

function toTime(year, month, day, hour, minute, second, offset) {
  // Generators write year 1, or the first moment of 1970, for "no date".
  if (!(year >= 1000 && year <= 9999 && month >= 1 && month <= 12 && day >= 1 && day <= 31)) return null;
  if (!(hour <= 24 && minute <= 59 && second < 61 && Math.abs(offset) <= 1440)) return null;
  const midnight = Date.UTC(year, month - 1, day);
  if (midnight >= Date.UTC(year, month, 1)) return null;
  const time = midnight + Math.round(((hour * 60 + minute - offset) * 60 + second) * 1000);
  return time === 0 ? null : time;
}

const fullYear = (year) => (year.length > 2 ? Number(year) : Number(year) + (year < 70 ? 2000 : 1900));

/** [year, month, day] from what is left of a date without its time and zone. */
function readDay(text) {
  const numbers = text.match(/\d+/g) ?? [];
  // The last name wins, since a weekday such as "mar." comes before the month.
  const month = (text.match(/[a-zа-яі]{3,}/g) ?? []).map(monthNumber).filter(Boolean).pop();
  if (month && numbers.length === 2) {
    const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
    return [fullYear(year), month, Number(day)];
  }
  const [first, second, third] = numbers.map(Number);
  if (numbers[0]?.length === 4) return month ? [first, month, 1] : [first, second, third ?? 1];
  if (numbers[2]?.length !== 4) return [];
  if (first > 12 || first === second || /\d\. ?\d+\. ?\d|\d (?:\d+ ?[月월]|thg)/.test(text))
    return [third, second, first];
  // 01/02/2024 could be either of two days, and no date is better than a wrong one.
  return second > 12 ? [third, first, second] : [];
}

function readLoosely(written) {
  const text = written
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/\u2212/g, '-')
    .replace(
      COMPACT,
      (_, year, month, day, hour = 0, minute = 0, second = 0) =>
        `${year}-${month}-${day} ${hour}:${minute}:${second}`,
    )
    .replace(/^(\d{4}-\d\d-\d\d)(?=[+-]\d\d:)/, '$1 0:0');
  const time = TIME.exec(text);
  if (!time) return toTime(...readDay(text).concat(NaN, NaN, NaN).slice(0, 3), 0, 0, 0, 0);

  const after = text.slice(time.index + time[0].length);
  const numeric = OFFSET.exec(after) ?? OFFSET.exec(after.replace(/^ \d{4}/, ''));
  const named = (after.match(/[a-z]+/g) ?? [])
    .map((word) => ZONE_HOURS.get(word))
    .find((hours) => hours !== undefined);
  const offset = numeric ? offsetMinutes(numeric[1], numeric[2], numeric[3]) : (named ?? 0) * 60;

  const before = text.slice(0, time.index);
  const hasWholeDay = /\d{4}/.test(before) || before.match(/\d+/g)?.length >= 2;
  const [year, month, day] = readDay(
    hasWholeDay ? before : `${before} ${after.replace(numeric?.[0] ?? '', ' ')}`,
  );
  const half = time[5] ?? (/下午|午後|오후/.test(before) ? 'p' : undefined);
  const hour = half && time[1] <= 12 ? (time[1] % 12) + (half === 'p' ? 12 : 0) : Number(time[1]);
  const second = Number(time[3] ?? 0) + Number(time[4]?.replace(',', '.') ?? 0);
  return toTime(year, month, day, hour, Number(time[2]), second, offset);
}

/**
 * Milliseconds since 1970 for a date as feeds and pages write it, or null. One with no zone is read as UTC.
 * Date.parse is not used, because each JavaScript engine guesses differently.
 */
export function parseDate(written) {
  const text = typeof written === 'string' ? written.trim() : '';
  if (!text || text.length > LONGEST_DATE) return null;
  let match = RFC_822.exec(text);
  if (match) {
    const month = monthNumber(match[2].toLowerCase());
    return toTime(
      +match[3],
      month,
      +match[1],
      +match[4],
      +match[5],
      +match[6],
      offsetMinutes(match[7], match[8], match[9]),
    );
  }
  match = ISO.exec(text);
  if (match) {
    const second = +match[6] + +(match[7]?.slice(0, 4) ?? 0);
    return toTime(
      +match[1],
      +match[2],
      +match[3],
      +match[4],
      +match[5],
      second,
      offsetMinutes(match[8], match[9], match[10]),
    );
  }
  if (/^\d{9,10}$|^\d{12,13}$/.test(text)) return text.length > 10 ? Number(text) : text * 1000;
  return readLoosely(text);
}
