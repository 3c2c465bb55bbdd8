/** A phone opens a share link in the app itself, with no page to take away. */
export function removeSummary() {}
