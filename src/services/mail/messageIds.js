/** Every id that the app makes contains this, so one search finds the answers to all of them. */
export const ID_MARK = '.blogreader@';
const MAX_IDS = 200;

export function newMessageId(uniqueHex, ownAddress) {
  const domain = ownAddress.split('@').pop();
  return `<${uniqueHex}${ID_MARK}${/^[a-z0-9.-]+$/.test(domain) ? domain : 'reader.invalid'}>`;
}

/** The ids in a header, each in angle brackets, which some mail programs leave out. */
export function messageIdsIn(header) {
  const text = header ?? '';
  const bracketed = text.match(/<[^<>]{1,500}>/g)?.map((id) => id.replace(/\s+/g, ''));
  const bare = () =>
    text
      .split(/[\s,<>]+/)
      .filter((word) => word.includes('@'))
      .map((word) => `<${word}>`);
  return (bracketed ?? bare()).slice(-MAX_IDS);
}

/** The app's own ids anywhere in a text, such as the headers that a bounce sends back. */
export const ownIdsIn = (text) => text.match(/<[0-9a-f]{1,64}\.blogreader@[a-z0-9.-]{1,255}>/g) ?? [];
