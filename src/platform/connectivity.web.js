export const connectivity = {
  isOnline: () => navigator.onLine,
  isMetered: () => Boolean(navigator.connection?.saveData || navigator.connection?.type === 'cellular'),
  subscribe(listener) {
    const subscription = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    return () => subscription.abort();
  },
};
