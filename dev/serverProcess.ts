import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';

export interface RunningScript {
  url: string;
  pid: number | undefined;
  /** Asks it to stop, as a supervisor would, and returns its exit code. */
  stop(): Promise<number | null>;
}

const LOOPBACK_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://127.0.0.1',
  MAIL_FROM: 'waybill@example.com',
  AUTH_SECRET: randomBytes(32).toString('hex'),
  ROUTING_URL: '',
};

/** Runs a script as its own process, and resolves with the first address that it prints. */
export async function startScript(
  entry: string,
  settings: Record<string, string>,
): Promise<RunningScript> {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd: join(__dirname, '..'),
    env: {...process.env, ...settings},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /http:\/\/[\d.:]+/.exec(line)?.[0];
      if (address) {
        resolve(address);
      }
    });
    exited.then(
      () => reject(new Error(`${entry} ended before it listened`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid,
    async stop() {
      child.kill('SIGTERM');
      await exited;
      return child.exitCode;
    },
  };
}

/** The production entry point on a free port, for tests and benchmarks. */
export function startServerProcess(settings: {
  DATABASE_URL: string;
  SMTP_URL: string;
}): Promise<RunningScript> {
  return startScript('server/src/main.ts', {...LOOPBACK_SETTINGS, ...settings});
}
