#!/usr/bin/env node
import { launch, prepareLaunch, readLaunchOptions } from './support/launch.js';
import { main } from './support/project.js';

await main(async () => {
  const options = readLaunchOptions({ defaultPort: 4680 });
  await prepareLaunch([options.port]);
  await launch(options);
});
