/** An installed app needs no preparing. */
export function prepareForOffline(): void {}
