import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { AndroidWidget } from './AndroidWidget';
import { WIDGET_NAME, widgetContent } from './widgetContent';

const STORAGE_KEY = 'widget';

function draw(snapshot) {
  const { light, dark, ...content } = widgetContent(snapshot, Date.now());
  return {
    light: <AndroidWidget {...content} colors={light} />,
    dark: <AndroidWidget {...content} colors={dark} />,
  };
}

// Registered as the bundle loads: Android starts it with no screens to add, resize or redraw the widget.
registerWidgetTaskHandler(async ({ renderWidget }) =>
  renderWidget(draw(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'))),
);

export const widget = {
  async show(snapshot) {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => draw(snapshot) });
  },
};
