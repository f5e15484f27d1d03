const resolve = require('@react-native/jest-preset/jest/resolver');

// Like Metro, and unlike Jest, also take a package that offers only an `import` entry.
module.exports = (path, options) => {
  try {
    return resolve(path, options);
  } catch {
    return resolve(path, { ...options, conditions: [...(options.conditions ?? []), 'import'] });
  }
};
