import {randomUUID} from 'node:crypto';
import {databaseUrl, dropDatabase} from './database';
import {startScript, type RunningScript} from './serverProcess';

/** Runs what `npm run dev` runs, on free ports and a database that is dropped afterwards. */
export async function startPreviewProcess(): Promise<
  RunningScript & {databaseUrl: string}
> {
  const name = `waybill_preview_${randomUUID().slice(0, 8)}`;
  const settings = {
    DATABASE_URL: databaseUrl(name),
    HOST: '127.0.0.1',
    PORT: '0',
    PREVIEW_PORT: '0',
    ROUTING_URL: '',
  };
  const script = await startScript('dev/main.ts', {
    ...settings,
    NODE_ENV: 'development',
  });
  return {
    ...script,
    databaseUrl: settings.DATABASE_URL,
    stop: () => script.stop().finally(() => dropDatabase(name)),
  };
}
