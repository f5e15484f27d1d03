// One module, so that what these screens share stays out of the browser's first load.
export { AudiobookScreen } from './AudiobookScreen';
export { BookScreen } from './BookScreen';
export { BooksScreen } from './BooksScreen';
export { JobsScreen } from './JobsScreen';
export { PaperScreen } from './PaperScreen';
export { YearScreen } from './YearScreen';
