// Prints as JSON what the app makes of a file, through the app's own code and with no network.
import { parseArgs } from 'node:util';
import { typedAddress } from '../src/formats/address.js';
import { UserError } from '../src/formats/UserError.js';
import { inspectFile, KINDS } from './corpus/inspectFile.js';
import { main } from './support/project.js';

await main(async () => {
  const { values, positionals } = parseArgs({ options: { url: { type: 'string' } }, allowPositionals: true });
  const [kind, path] = positionals;
  if (!KINDS.includes(kind) || positionals.length !== 2) {
    throw new UserError(`Usage: node scripts/inspect.js ${KINDS.join('|')} FILE [--url ADDRESS]`);
  }
  const url = values.url === undefined ? undefined : typedAddress(values.url);
  if (url === null) throw new UserError(`--url needs a web address, and "${values.url}" is not one.`);
  const { warning, ...result } = await inspectFile(kind, path, url);
  if (warning) console.error(warning);
  console.log(JSON.stringify(result, null, 2));
});
