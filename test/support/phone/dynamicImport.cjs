// On a phone `import()` loads a module of the same bundle; under Jest that is a deferred `require`.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (call.node.callee.type !== 'Import') return;
      call.replaceWith(template.expression.ast`Promise.resolve()
        .then(() => require(${call.node.arguments[0]}))
        .then((loaded) => (loaded.__esModule ? loaded : { ...loaded, default: loaded }))`);
    },
  },
});
