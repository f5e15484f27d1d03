const SLICE_MS = 16;

let sliceStart = 0;
let pause = null;

function nextTask() {
  // A browser slows the timers of a hidden tab to one a second, but not its scheduled tasks.
  return globalThis.scheduler?.postTask?.(() => {}) ?? new Promise((resolve) => setTimeout(resolve));
}

/**
 * Await this in long loops: about once a frame it lets touches and drawing through.
 * Loops that run side by side hand it their next piece of `work`. Otherwise they all wake together, each finds
 * time left, and their pieces add up to one long task.
 */
export async function breathe(work) {
  while (pause || Math.abs(Date.now() - sliceStart) > SLICE_MS) {
    pause ??= nextTask().then(() => {
      pause = null;
      sliceStart = Date.now();
    });
    await pause;
  }
  return work?.();
}
