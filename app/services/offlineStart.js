/** An installed app carries its own files, and so already starts offline. */
export function prepareOfflineStart() {}
