import ipaddr from 'ipaddr.js';
import { hostnameOf } from './resolve.js';

const PRIVATE_NAME = /^[^.]*$|\.(?:localhost|local|localdomain|internal|intranet|lan|home|corp|home\.arpa)$/;
const MAY_BE_LITERAL = /:|(?:^|\.)(?:\d+|0x[\da-f]*)$/;

/** True for a host that only the user's own machine or network can answer. It does no DNS look-up. */
export function isPrivateHost(hostname) {
  const host = String(hostname ?? '')
    .toLowerCase()
    .replace(/^\[|\]$|\.$/g, '');
  if (!MAY_BE_LITERAL.test(host)) return PRIVATE_NAME.test(host);
  if (!ipaddr.isValid(host)) return true;
  const address = ipaddr.process(host);
  // On an IPv6-only mobile network every IPv4 site has an address of this form.
  if (address.range() === 'rfc6052') return isPrivateHost(address.toByteArray().slice(12).join('.'));
  return address.range() !== 'unicast';
}

/** For what loads without a tap: `url`, unless a public page at `from` aims it at the user's own network. */
export function loadableFrom(url, from) {
  if (!url || !isPrivateHost(hostnameOf(url))) return url ?? null;
  return from && isPrivateHost(hostnameOf(from)) ? url : null;
}
