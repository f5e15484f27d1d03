import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdir, mkdtemp, readdir, rm, chmod } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const run = promisify(execFile);
const PACKAGE = fileURLToPath(new URL('../servers/atproto/', import.meta.url));
const POSTGRES = '/usr/lib/postgresql';
const NOBODY = 65534;

/** Debian's PostgreSQL on a socket in `folder`. It refuses to run as root. Resolves to the way to stop it. */
async function startPostgres(folder) {
  const bin = join(POSTGRES, (await readdir(POSTGRES)).sort().at(-1), 'bin');
  const user = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  await mkdir(folder, { mode: 0o700 });
  if (user.uid) await chown(folder, NOBODY, NOBODY);
  const tool = (name, ...args) => run(join(bin, name), ['-D', 'data', ...args], { ...user, cwd: folder });
  await tool(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await tool('pg_ctl', 'start', '--log=log', '-o', `-F -h '' -k '${folder}'`);
  return () => tool('pg_ctl', 'stop', '--mode=immediate');
}

/** Starts AT Protocol's reference servers on loopback: a PDS, the directory, the AppView and moderation. */
export async function startAtproto() {
  const folder = await mkdtemp(join(tmpdir(), 'atproto-'));
  await chmod(folder, 0o711);
  const database = join(folder, 'postgres');
  const stopPostgres = await startPostgres(database);
  const child = fork('serve.js', {
    cwd: PACKAGE,
    execArgv: ['--require=./loopbackOnly.cjs'],
    // It insists on the name of a Redis server, which it never calls.
    env: {
      TMPDIR: folder,
      DB_POSTGRES_URL: `postgresql://postgres@localhost/postgres?host=${database}`,
      REDIS_HOST: '127.0.0.1',
    },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  async function answer() {
    const [message] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
    if (!message) throw new Error('The AT Protocol servers stopped.');
    return message.result;
  }

  function ask(command, input) {
    child.send({ command, input });
    return answer();
  }

  async function close() {
    child.kill('SIGKILL');
    await exited;
    await stopPostgres();
    await rm(folder, { recursive: true, force: true });
  }

  const url = await answer().catch((error) => close().then(() => Promise.reject(error)));
  return { url, ask, close, addPerson: (name) => addPerson(url, name) };
}

/** A new account, with an app password, and a client that shares no code with the app. */
async function addPerson(url, name) {
  let token;
  async function call(method, body) {
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const response = await fetch(`${url}/xrpc/${method}`, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method}: ${await response.text()}`);
    return JSON.parse((await response.text()) || 'null');
  }

  const handle = `${name}.test`;
  const account = await call('com.atproto.server.createAccount', {
    handle,
    email: `${name}@test.com`,
    password: 'main-password',
  });
  token = account.accessJwt;
  const { password } = await call('com.atproto.server.createAppPassword', { name: 'reader' });
  const repo = account.did;
  return {
    did: repo,
    handle,
    password,
    call,
    create: (collection, fields) =>
      call('com.atproto.repo.createRecord', {
        repo,
        collection,
        record: { ...fields, createdAt: new Date().toISOString() },
      }),
    list: async (collection) =>
      (await call(`com.atproto.repo.listRecords?repo=${repo}&collection=${collection}`)).records,
  };
}
