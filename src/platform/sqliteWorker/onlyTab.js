const NAME = 'blog-rss-reader-database';

/** Resolves once every older tab has let go of the database. `onWanted` is called when a newer tab asks. */
export function becomeOnlyTab(onWanted) {
  const openedAt = Date.now() + Math.random();
  const tabs = new BroadcastChannel(NAME);
  let heldSince = Infinity;

  tabs.onmessage = ({ data: otherOpenedAt }) => {
    // A tab that has long held the lock is the older one, even if the clock was set back since.
    if (otherOpenedAt > openedAt || performance.now() - heldSince > 5000) onWanted();
    // An older tab that was still starting may have missed our first message.
    else tabs.postMessage(openedAt);
  };
  tabs.postMessage(openedAt);

  return new Promise((resolve, reject) => {
    const holdUntilThreadEnds = () => {
      heldSince = performance.now();
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(NAME, holdUntilThreadEnds).catch(reject);
  });
}
