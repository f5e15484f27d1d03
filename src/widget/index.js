// Only phones have a home screen to put it on: see index.android.js and index.ios.js.
export const widget = null;
