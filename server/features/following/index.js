export function following() {}
