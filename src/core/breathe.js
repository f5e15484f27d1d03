const SLICE_MS = 16;

let sliceStart = 0;
let pause = null;

function nextTask() {
  // A browser slows the timers of a hidden tab to one a second, but not its scheduled tasks.
  return globalThis.scheduler?.postTask?.(() => {}) ?? new Promise((resolve) => setTimeout(resolve));
}

/** Await this in long loops: about once a frame it lets touches and drawing through. */
export async function breathe() {
  while (pause || Math.abs(Date.now() - sliceStart) > SLICE_MS) {
    pause ??= nextTask().then(() => {
      pause = null;
      sliceStart = Date.now();
    });
    await pause;
  }
}
