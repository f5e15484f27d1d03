import { createNavigationContainerRef } from '@react-navigation/native';

export const TABS = [
  { name: 'Today', icon: 'sunny' },
  { name: 'Feeds', icon: 'newspaper' },
  { name: 'People', icon: 'people' },
  { name: 'Saved', icon: 'bookmark' },
  { name: 'Videos', icon: 'play-circle', shownBy: 'showVideos' },
  { name: 'More', icon: 'ellipsis-horizontal-circle' },
];

export const isTab = (name) => TABS.some((tab) => tab.name === name);
export const stackOf = (tabName) => `${tabName}Tab`;

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Shows a route from anywhere: a tab's first screen in its own tab, any other on top of the current one. */
export function open(name, params) {
  if (!navigationRef.isReady()) waiting = [name, params];
  else if (isTab(name))
    navigationRef.navigate(stackOf(name), { screen: name, params: params ?? {}, pop: true });
  else navigationRef.navigate(name, params);
}

/** A share or a notification can ask for a screen before there are any. */
export function openWaiting() {
  if (waiting) open(...waiting);
  waiting = null;
}
