import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const SOURCE_ENTRY = ['--import', 'tsx', fileURLToPath(new URL('../src/main.ts', import.meta.url))];
/** Requires `npm run build`. It has the heap limit of `npm start`. */
export const BUILT_ENTRY = [
  '--max-old-space-size=1536',
  fileURLToPath(new URL('../dist/main.js', import.meta.url)),
];

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(url: string) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the production entry on a free port. Rejects with the output if the process exits instead. */
export async function spawnServer(environment: Record<string, string>, nodeArgs = SOURCE_ENTRY) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArgs, {
    env: { ...process.env, ...environment, PORT: String(port), PUBLIC_URL: url },
  });
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  while (!(await isHealthy(url))) {
    const [exitCode] = await Promise.race([exit, sleep(100, [])]);
    if (exitCode !== undefined)
      throw new Error(`The server exited with code ${exitCode}:\n${output}`);
  }
  return {
    url,
    pid: child.pid,
    getOutput: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
