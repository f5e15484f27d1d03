/**
 * Lets `size` holders through at a time. One that takes longer than `patienceMs` carries on but gives up
 * its place, so a stalled request holds up no other.
 */
export function createTurns(size, patienceMs) {
  const waiting = [];
  let held = 0;

  return async function takeTurn() {
    if (held < size) held += 1;
    else await new Promise((resolve) => waiting.push(resolve));

    let timer = setTimeout(release, patienceMs);
    function release() {
      if (timer === null) return;
      clearTimeout(timer);
      timer = null;
      if (waiting.length > 0) waiting.shift()();
      else held -= 1;
    }
    return release;
  };
}
