import { create } from 'zustand';
import { attempt } from './feedback';

const useAppStore = create(() => ({ app: null, settings: {}, refresh: null, online: true }));

/** Makes a started app the one that screens see. */
export function adoptApp(app) {
  const { setState } = useAppStore;
  const followConnection = () => setState({ online: app.connectivity.isOnline() });
  setState({ app, settings: app.settings.all(), refresh: app.refresh.progress() });
  followConnection();
  app.events.on('settings', (settings) => setState({ settings }));
  app.events.on('refresh', (refresh) => setState({ refresh }));
  app.events.on('close', app.connectivity.subscribe(followConnection));
}

/** The core (see src/core/createApp.js). Every screen renders after it has started. */
export const getApp = () => useAppStore.getState().app;

export const useSetting = (key) => useAppStore((state) => state.settings[key]);
export const changeSettings = (changes) => attempt(() => getApp().settings.set(changes));

/** The `value` and `onChange` of a control that sets one setting. */
export function useSettingControl(key) {
  return { value: useSetting(key), onChange: (value) => changeSettings({ [key]: value }) };
}

export const useOnline = () => useAppStore((state) => state.online);
export const useRefreshProgress = (select) => useAppStore((state) => select(state.refresh));
