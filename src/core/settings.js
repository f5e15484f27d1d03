const STORAGE_KEY = 'settings';

/** Preferences, read at once from memory. Each area adds the defaults of its own. Emits 'settings'. */
export async function loadSettings(storage, events) {
  const defaults = {};
  let chosen = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
  let current = { ...chosen };

  function replace(next) {
    chosen = next;
    current = { ...defaults, ...chosen };
    events.emit('settings', current);
    return storage.setItem(STORAGE_KEY, JSON.stringify(chosen));
  }

  return {
    addDefaults(more) {
      Object.assign(defaults, more);
      current = { ...defaults, ...chosen };
    },
    all: () => current,
    get: (key) => current[key],
    set: (changes) => replace({ ...chosen, ...changes }),
    /** Only what the user set, for a backup. */
    chosen: () => chosen,
    reset: () => replace({}),
  };
}
