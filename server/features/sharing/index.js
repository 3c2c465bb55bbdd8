export function sharing() {}
