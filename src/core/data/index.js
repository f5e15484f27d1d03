export function attachData() {}
