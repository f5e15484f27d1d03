// The system's document picker and share sheet. A test sets what is picked, and reads what was shared.
globalThis.expo.modules.ExpoDocumentPicker = {
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
};

globalThis.expo.modules.ExpoSharing = { shareAsync: jest.fn(async () => {}) };
