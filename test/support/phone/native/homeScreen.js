import { NativeModules } from 'react-native';

// One widget on each home screen, and a print dialog. A test reads what they were handed.
NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 320, height: 180 }],
  drawWidgetById: jest.fn(),
};

globalThis.expo.modules.ExpoWidgets = {
  Widget: jest.fn(function (name, layout) {
    Object.assign(this, { name, layout, updateTimeline: jest.fn() });
  }),
};

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
