/** Splits a list into runs of about `limit` in size. An entry larger than that gets a run to itself. */
export function splitBySize(entries, sizeOf, limit) {
  const runs = [];
  let room = -1;
  for (const entry of entries) {
    const size = sizeOf(entry);
    if (size > room) {
      runs.push([]);
      room = limit;
    }
    runs.at(-1).push(entry);
    room -= size;
  }
  return runs;
}

/** About the length of a record as JSON. */
export const recordSize = (record) =>
  Object.values(record).reduce((sum, value) => sum + (value?.length ?? 12) + 3, 0);
