export async function* readInChunks(blob) {
  const reader = blob.stream().getReader();
  try {
    for (let step; !(step = await reader.read()).done;) yield step.value;
  } finally {
    await reader.cancel();
  }
}

/** Each chunk becomes a Blob at once: the browser keeps those outside the page's memory. */
export function createBlobWriter(onClose) {
  const parts = [];
  return {
    write: async (chunk) => void parts.push(new Blob([chunk])),
    close: async () => onClose(new Blob(parts)),
    abort: async () => void parts.splice(0),
  };
}
