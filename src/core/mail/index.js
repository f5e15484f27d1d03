export function attachMail() {}
