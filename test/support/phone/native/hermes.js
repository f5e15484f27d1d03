// Hermes lacks these, so code that leans on one should fail here too.
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.PluralRules;

// Seeing Node's Buffer, this library would take Expo's UTF-8-only TextDecoder for Node's full one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
