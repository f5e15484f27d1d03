/** Undoes %XX escapes, or leaves the text as it is when a % in it is not an escape. */
export function percentDecoded(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
