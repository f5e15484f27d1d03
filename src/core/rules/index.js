export function attachRules() {}
