// React Native reports a hardware keyboard's keys only to a text field, so shortcuts are the browser's alone.
export const Keys = () => null;
