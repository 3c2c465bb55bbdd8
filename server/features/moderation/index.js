export function moderation() {}
