import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import helmet from '@fastify/helmet';
import {feedSchema, text} from '@waybill/contract';
import {z} from 'zod';
import type {Context, Server} from '../context';
import {Refusal} from '../http/refusal';
import {feedOf, findTrackedOrders, type TrackedOrder} from './feed';
import {createFeedStreams} from './streams';

const params = z.object({token: text(1, 100)});

const ASSET_TYPES = {
  'page.css': 'text/css; charset=utf-8',
  'page.js': 'text/javascript; charset=utf-8',
  'mark.svg': 'image/svg+xml',
};

function readPageFile(name: string): Promise<Buffer> {
  return readFile(join(__dirname, 'page', name));
}

export async function trackingRoutes(
  server: Server,
  context: Context,
): Promise<void> {
  await server.register(helmet, {
    referrerPolicy: {policy: 'no-referrer'},
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  const streams = createFeedStreams(context);
  server.addHook('preClose', async () => streams.closeAll());

  async function getOrder(token: string): Promise<TrackedOrder> {
    const [order] = await findTrackedOrders(context.db.query, [token]);
    if (!order) {
      throw new Refusal('not_found', 'There is no such tracking link.');
    }
    return order;
  }

  server.get(
    '/track/:token/feed',
    {schema: {params, response: {200: feedSchema}}},
    async request =>
      feedOf(await getOrder(request.params.token), context.router),
  );

  server.get(
    '/track/:token/events',
    {exposeHeadRoute: false, schema: {params, produces: ['text/event-stream']}},
    async (request, reply) => {
      const order = await getOrder(request.params.token);
      return reply
        .type('text/event-stream')
        .header('x-accel-buffering', 'no')
        .send(streams.open(order));
    },
  );

  const page = await readPageFile('page.html');
  server.get(
    '/track/:token',
    {schema: {params, produces: ['text/html']}},
    async ({params: {token}}, reply) => {
      const orders = await findTrackedOrders(context.db.query, [token]);
      return reply
        .code(orders.length > 0 ? 200 : 404)
        .type('text/html; charset=utf-8')
        .send(page);
    },
  );

  for (const [name, type] of Object.entries(ASSET_TYPES)) {
    const asset = await readPageFile(name);
    server.get(
      `/track/assets/${name}`,
      {schema: {hide: true}},
      (_request, reply) => reply.type(type).send(asset),
    );
  }
}
