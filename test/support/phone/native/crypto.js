jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    digest: (algorithm, output, bytes) => output.set(createHash(algorithm).update(bytes).digest()),
    getRandomValues: randomFillSync,
    randomUUID,
  };
});
