import pLimit from 'p-limit';
import { createBackup } from '../backup/index.js';
import { createPrivacy } from '../privacy/index.js';
import { createSync } from '../sync/index.js';

export async function attachData(app) {
  // Sync's tidying must not meet a restore halfway, when posts are in but their sources are not.
  const inTurn = pLimit(1);
  app.privacy = createPrivacy(app);
  app.backup = createBackup(app, inTurn);
  app.sync = await createSync(app, inTurn);
}
