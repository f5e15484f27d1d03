// The usual stand-in makes each tick a timer, which on a phone waits for the next frame.
exports.nextTick = (callback, ...values) => queueMicrotask(() => callback(...values));
