// The test network takes no bind address, and would look up names on the internet. This keeps it on loopback.
const net = require('node:net');

const { listen } = net.Server.prototype;
net.Server.prototype.listen = function (first, ...rest) {
  const port = typeof first === 'object' ? first.port : first;
  return listen.call(
    this,
    { port, host: '127.0.0.1' },
    ...rest.filter((argument) => typeof argument === 'function'),
  );
};

const { connect } = net.Socket.prototype;
net.Socket.prototype.connect = function (...given) {
  const [first, second] = Array.isArray(given[0]) ? given[0] : given;
  const host = typeof first === 'object' ? first.host : typeof second === 'string' && second;
  if (!host || host === 'localhost' || host === '127.0.0.1') return connect.apply(this, given);
  process.nextTick(() => this.destroy(new Error(`${host} is not on this computer`)));
  return this;
};

// Handles are looked up in DNS with no socket of Node's.
const dns = require('node:dns/promises');
dns.resolveTxt = async (name) => Promise.reject(new Error(`${name} is not on this computer`));
