import { UserError } from '../UserError.js';

export const LARGEST_BOOK = 200 * 1024 * 1024;
export const MOST_FILES = 20_000;

const refusal = (message, cause) => new UserError(message, { code: 'bad-book', cause });

export const refusals = {
  notEpub: () => refusal('This is not an EPUB book.'),
  damaged: (cause) => refusal('This EPUB is damaged or was cut short.', cause),
  lacks: (file) => refusal(`This EPUB is damaged: “${file}” is missing from it.`),
  empty: () => refusal('This EPUB has no text or pictures.'),
  locked: () => refusal('This book is locked with DRM, so only its seller’s app can open it.'),
  tooLarge: () => refusal('This book unpacks to more than the limit of 200 MB.'),
  tooManyFiles: () => refusal('This book holds more than the limit of 20,000 files.'),
};
