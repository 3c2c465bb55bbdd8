// An installed app carries all its files, and is sent no page to start from.

export function beginFirstLoad() {}
