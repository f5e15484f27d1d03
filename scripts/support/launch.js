import { once } from 'node:events';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';
import { UserError } from '../../src/formats/UserError.js';
import { ensurePackages } from './packages.js';
import { BUILD_FOLDER, ensureWebBuild } from './webBuild.js';

export function readLaunchOptions({ defaultPort }) {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(defaultPort) },
      'no-open': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log('Serves Blog RSS Reader to a browser on this computer.\n');
    console.log(`  --port N   the port (default ${defaultPort}); the browser keeps a library for each port`);
    console.log('  --no-open  print the address without opening it');
    process.exit(0);
  }
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65535) {
    throw new UserError(`--port takes a number up to 65535, not "${values.port}".`);
  }
  return { port: Number(values.port), shouldOpen: !values['no-open'] };
}

// Asked before the build, so that nobody waits minutes to hear it.
async function checkPortIsFree(port) {
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw new UserError(`Port ${port} cannot be used: ${error.message}`);
    throw new UserError(
      `Port ${port} is taken. If Blog RSS Reader is already running, open http://127.0.0.1:${port}.\n` +
        'Otherwise stop the program that uses it, or pass --port N. Each port has its own library.',
    );
  }
  await new Promise((resolve) => probe.close(resolve));
}

/** Installs and builds what is missing. Modules that import a package can only be loaded after it. */
export async function prepareLaunch(ports, { tools = false } = {}) {
  for (const port of ports) await checkPortIsFree(port);
  ensurePackages({ tools });
  ensureWebBuild();
}

export async function launch({ port, shouldOpen }, relayOptions) {
  const { startRelay } = await import('../../relay/relay.js');
  const { url } = await startRelay({ folder: BUILD_FOLDER, port, ...relayOptions });
  console.log(`\nBlog RSS Reader is at ${url}\nPress Ctrl+C to stop it.`);
  if (!shouldOpen) return;
  const { default: open } = await import('open');
  // With no browser to open, the printed address is enough.
  const opener = await open(url).catch(() => null);
  opener?.on('error', () => {});
}
