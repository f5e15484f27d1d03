// One module, so that what these screens share stays out of the browser's first load.
export { PaperScreen } from './PaperScreen';
export { YearScreen } from './YearScreen';
