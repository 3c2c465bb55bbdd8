export function discovery() {}
