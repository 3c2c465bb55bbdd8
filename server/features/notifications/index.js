export function notifications() {}
