// The app reaches this folder only through here, by `await import()`, so that it loads as one late piece.
export { parseReadingList } from './parseReadingList.js';
export { writeReadingList } from './writeReadingList.js';
