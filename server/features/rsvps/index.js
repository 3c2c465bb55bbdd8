export function rsvps() {}
