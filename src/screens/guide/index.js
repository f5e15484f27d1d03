export { GuidePageScreen } from './GuidePageScreen';
export { GuideScreen } from './GuideScreen';
