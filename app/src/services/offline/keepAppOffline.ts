/** An installed phone app already holds all of its code. */
export function keepAppOffline(): void {}
