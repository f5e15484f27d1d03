import { useEffect } from 'react';
import { listenForShares } from '../../platform/shares';
import { attempt } from '../../stores/feedback';
import { saveShare } from '../../stores/saving';

/** Saves what the share menu hands over. It is mounted beside the toasts, so its confirmation can show. */
export function IncomingShares() {
  useEffect(() => listenForShares((share) => attempt(() => saveShare(share))), []);
  return null;
}
