import { DeviceEventEmitter } from 'react-native';
import { createTestNetwork } from '../testNetwork';

/** What the stand-in phone is connected to; see `createTestNetwork`. */
export const network = createTestNetwork();

let connection = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };

export const currentConnection = () => connection;

/** Moves the phone to 'wifi', 'cellular' or 'none'. */
export function setConnection(type) {
  network.isOffline = type === 'none';
  const details = network.isOffline ? null : { isConnectionExpensive: type === 'cellular' };
  connection = { type, isConnected: !network.isOffline, details };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
}
