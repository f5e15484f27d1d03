// The mail libraries are written for Node. This plugin hands them, and only them, stand-ins for
// Node's modules and globals, so no global of the app changes and Metro and Jest run the same code.
const path = require('node:path');

const MAIL_LIBRARIES = new RegExp(
  '/node_modules/(imapflow|nodemailer|postal-mime|libmime|libqp|libbase64|' +
    'iconv-lite|safer-buffer|@zone-eu/mailsplit|readable-stream)/',
);
const GLOBALS = {
  Blob: 'globals.js',
  Buffer: 'globals.js',
  clearImmediate: 'globals.js',
  setImmediate: 'globals.js',
  TextDecoder: 'textDecoder',
};
const PACKAGES = {
  stream: 'readable-stream',
  events: 'events',
  buffer: 'buffer',
  string_decoder: 'string_decoder',
};
const SHIMS = { crypto: 'crypto.js', net: 'net.js', 'process/': 'process.cjs' };
// Reached only by features that the app leaves off: direct sockets, proxies, logs, compression,
// attachments from files or addresses, and imapflow's own body decoding.
const UNUSED = /^(tls|dns|zlib|fs|os|path|url|util|https?|pino|socks|encoding-japanese)$/;

function shimPath(importer, name) {
  const relative = path.relative(path.dirname(importer), path.join(__dirname, name));
  return `./${relative.replaceAll(path.sep, '/')}`;
}

function redirect(specifier, importer) {
  const name = specifier.value.replace(/^node:/, '');
  const shim = UNUSED.test(name) ? 'unused.js' : SHIMS[name];
  specifier.value = shim ? shimPath(importer, shim) : (PACKAGES[name] ?? specifier.value);
}

module.exports = ({ template }) => ({
  name: 'mail-node-shims',
  visitor: {
    Program(program, { filename }) {
      if (!MAIL_LIBRARIES.test(filename?.replaceAll(path.sep, '/'))) return;
      program.traverse({
        ImportDeclaration: ({ node }) => redirect(node.source, filename),
        CallExpression({
          node: {
            callee,
            arguments: [specifier],
          },
        }) {
          if (callee.name === 'require' && specifier?.type === 'StringLiteral') {
            redirect(specifier, filename);
          }
        },
      });
      for (const [name, shim] of Object.entries(GLOBALS)) {
        if (!program.scope.hasGlobal(name) || program.scope.hasOwnBinding(name)) continue;
        const declaration = `var ${name} = require('${shimPath(filename, shim)}').${name};`;
        program.unshiftContainer('body', template.statement.ast(declaration));
      }
    },
  },
});
