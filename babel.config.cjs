module.exports = {
  presets: [require.resolve('babel-preset-expo', { paths: [require.resolve('expo/package.json')] })],
  plugins: ['./src/platform/nodeShims/babelPlugin.cjs'],
};
