/** An installed app needs no preparing. */
export function prepareForOffline(): void {}

export const worksOffline = (): boolean => true;
