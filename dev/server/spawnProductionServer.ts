import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  baseUrl: string;
  processId: number | undefined;
  /** Sends SIGTERM and resolves to the exit code. */
  terminate: () => Promise<number | null>;
}

const ENTRY_PATH = path.join(__dirname, '../../server/src/main.ts');

/** Starts the production entry point on a free loopback port. */
export async function spawnProductionServer(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCodePromise = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const port = await new Promise<string>((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      const match = /listening on port (\d+)/.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
  });
  return {
    baseUrl: `http://127.0.0.1:${port}`,
    processId: child.pid,
    terminate: () => {
      child.kill('SIGTERM');
      return exitCodePromise;
    },
  };
}
