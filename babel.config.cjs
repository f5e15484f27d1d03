module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['./src/platform/nodeShims/babelPlugin.cjs'],
};
