import ipaddr from 'ipaddr.js';

const isIPv6 = (host) => ipaddr.IPv6.isValid(host);
const isIP = (host) => (ipaddr.IPv4.isValidFourPartDecimal(host) ? 4 : isIPv6(host) ? 6 : 0);

export default { isIP, isIPv6 };
