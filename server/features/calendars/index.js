export function calendars() {}
