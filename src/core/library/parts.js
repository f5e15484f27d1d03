// One module, so that the browser fetches these together and only when one is first used.
export { createPaper } from '../review/paper.js';
export { createYearReview } from '../review/year.js';
