/** A browser's share target opens `/save`, so no share arrives any other way. */
export const listenForShares = () => () => {};
