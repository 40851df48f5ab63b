import {randomUUID} from 'node:crypto';
import {databaseUrl, dropDatabase} from './database';
import {startScript, type RunningScript} from './serverProcess';

/** Runs what `npm run dev` runs, on free ports. */
export function startPreviewOn(DATABASE_URL: string): Promise<RunningScript> {
  return startScript('dev/main.ts', {
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: '0',
    PREVIEW_PORT: '0',
    ROUTING_URL: '',
    NODE_ENV: 'development',
  });
}

/** The same, on a new database that is dropped afterwards. */
export async function startPreviewProcess(): Promise<
  RunningScript & {databaseUrl: string}
> {
  const name = `waybill_preview_${randomUUID().slice(0, 8)}`;
  const script = await startPreviewOn(databaseUrl(name));
  return {
    ...script,
    databaseUrl: databaseUrl(name),
    stop: () => script.stop().finally(() => dropDatabase(name)),
  };
}
