export function attachSocial() {}
