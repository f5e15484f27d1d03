/** Pours a string, bytes or an async iterable of them into a file writer, leaving nothing behind on failure. */
export async function writeAll(writer, content) {
  const isWhole = typeof content === 'string' || content instanceof Uint8Array;
  try {
    for await (const chunk of isWhole ? [content] : content) await writer.write(chunk);
  } catch (error) {
    await writer.abort();
    throw error;
  }
  return writer.close();
}

/** Titles become file names, and may hold anything. */
export const safeFileName = (name) => name.replace(/[\\/:*?"<>|%#\s]+/g, ' ').trim();
