import { existsSync, readdirSync } from 'node:fs';
import { launch, prepareLaunch, readLaunchOptions } from './support/launch.js';
import { main } from './support/project.js';

const SERVICES = new URL('../demo/services/', import.meta.url);

await main(async () => {
  // Its own port gives the demo its own library in the browser.
  const options = readLaunchOptions({ defaultPort: 4690 });
  // Followed addresses hold the sample web's port, so it must be the same on the next run.
  const webPort = options.port && options.port + 1;
  // The sample servers use development packages.
  await prepareLaunch([options.port, webPort], { tools: true });

  const { startSampleWeb } = await import('../demo/web.js');
  const web = await startSampleWeb({ port: webPort });
  const services = [];
  for (const name of existsSync(SERVICES)
    ? readdirSync(SERVICES).filter((file) => file.endsWith('.js'))
    : []) {
    const { start } = await import(new URL(name, SERVICES));
    services.push(await start({ web }));
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await Promise.allSettled(services.map((service) => service.close()));
      process.exit();
    });
  }

  console.log('\nEverything here is sample data, served from this computer.\n');
  console.log(`Paste a blog's address:  ${web.address('marsh')}`);
  console.log(`All the sample sites:    ${web.address('')}`);
  console.log(`An OPML file of them:    ${web.address('', '/sample.opml')}`);
  for (const { lines } of services) console.log(`\n${lines.join('\n')}`);
  await launch(options, {
    extraCertificates: services.flatMap((service) => service.extraCertificates ?? []),
  });
});
