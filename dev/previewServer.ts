import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import express, {type RequestHandler, type Router} from 'express';
import {createConnectMiddleware, loadConfig} from 'metro';

/** Serves the preview's two pages and their bundles, and returns its address. */
export async function startPreviewServer(
  port: number,
  panel: Router,
): Promise<string> {
  const metro = await createConnectMiddleware(
    await loadConfig({config: join(__dirname, 'metro.config.js')}),
  );
  const app = express()
    .use(panel)
    .use(express.static(join(__dirname, 'preview/public')))
    .use('/fonts', express.static(join(__dirname, '../assets/fonts')))
    .use('/markers', express.static(join(__dirname, '../src/platform/map')))
    .use(metro.middleware as RequestHandler);

  const server = createServer(app).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
