export function attachLibrary() {}
