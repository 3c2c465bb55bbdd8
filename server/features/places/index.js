export function places() {}
