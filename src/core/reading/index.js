export function attachReading() {}
