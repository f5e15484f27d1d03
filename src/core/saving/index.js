export function attachSaving() {}
