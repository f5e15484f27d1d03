export function attachPeople() {}
