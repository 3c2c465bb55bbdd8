export function events() {}
