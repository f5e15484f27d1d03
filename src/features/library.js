import { StreakTile } from '../screens/library/StreakTile';
import { lazyPart } from './lazyPart';

const part = (name) => lazyPart(() => import('../screens/library'), name);

export const library = {
  routes: [
    { name: 'Paper', path: 'paper', title: 'Morning Paper', component: part('PaperScreen') },
    { name: 'Year', path: 'year', title: 'Year in Review', component: part('YearScreen') },
  ],
  moreLinks: [
    { route: 'Paper', label: 'Morning Paper', icon: 'newspaper', order: 40 },
    { route: 'Year', label: 'Year in Review', icon: 'calendar', order: 50 },
  ],
  todaySections: [{ order: 10, component: StreakTile }],
};
