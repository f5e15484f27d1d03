import { createRelayTransport } from './relayClient';
import { FETCH_PATH } from './relayProtocol';

export const transport = createRelayTransport(() => new WebSocket(`ws://${location.host}${FETCH_PATH}`));
