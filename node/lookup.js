import dns from 'node:dns';
import { isPrivateHost } from '../src/formats/address.js';
import { privateAddressError } from '../src/platform/transportRules.js';

export const isLocalhostName = (hostname) => /(^|\.)localhost\.?$/i.test(hostname);

// Browsers keep *.localhost on this computer (RFC 6761), but not every system resolver does.
function resolveAll(hostname, options, done) {
  if (!isLocalhostName(hostname)) return dns.lookup(hostname, { ...options, all: true }, done);
  process.nextTick(done, null, [
    { address: '127.0.0.1', family: 4 },
    { address: '::1', family: 6 },
  ]);
}

/**
 * A `lookup` for Node's sockets that applies the address rule to the very addresses that get dialled,
 * so a name cannot pass the check and then resolve elsewhere. Node skips it for IP literals.
 */
export const guardedLookup = (allowPrivate) => (hostname, options, done) =>
  resolveAll(hostname, options, (error, found) => {
    if (error) return done(error);
    const literals = found.map(({ address, family }) => (family === 6 ? `[${address}]` : address));
    if (!allowPrivate && literals.some(isPrivateHost)) return done(privateAddressError(hostname));
    return options.all ? done(null, found) : done(null, found[0].address, found[0].family);
  });
