import { ensurePackages } from './support/packages.js';
import { main } from './support/project.js';
import { ensureWebBuild } from './support/webBuild.js';

await main(() => {
  ensurePackages();
  ensureWebBuild();
});
