export function payments() {}
