export function market() {}
