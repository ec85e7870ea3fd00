/** An installed app starts offline by itself. */
export function prepareOfflineStart() {}
