/** An installed app needs nothing kept for it to open offline. */
export async function keepAppOffline() {}
