import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;

export interface ServerProcess {
  child: ChildProcess;
  origin: string;
  port: number;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `node <nodeArguments>` as a server, and returns once its `/health` responds. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const port = Number(environment.PORT ?? (await findFreePort()));
  const origin = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...environment, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());
  const deadline = performance.now() + START_TIMEOUT_MS;
  while (!(await fetch(`${origin}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null || performance.now() > deadline) {
      throw new Error(
        `node ${nodeArguments.join(' ')} did not answer at ${origin}/health`,
      );
    }
    await sleep(100);
  }
  return {
    child,
    origin,
    port,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
