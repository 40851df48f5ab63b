import {
  activeJobsReplySchema,
  earningsQuerySchema,
  earningsSchema,
  etaQuerySchema,
  etaReplySchema,
  historyPageSchema,
  historyQuerySchema,
  idParamsSchema,
  jobSchema,
  stopPoint,
  type Job,
} from '@waybill/contract';
import {driverIdOf} from '../auth/requireSession';
import type {Context, Server} from '../context';
import {Refusal} from '../http/refusal';
import {isTimeZone} from '../lib/calendar';
import {findLivePosition} from '../location/queries';
import {findEarnings} from './earnings';
import {
  findActiveJobs,
  findHistoryPage,
  findJobs,
  findSignaturePng,
} from './queries';

export async function jobRoutes(
  server: Server,
  {db: {query}, router}: Context,
): Promise<void> {
  async function getJob(driverId: string, orderId: string): Promise<Job> {
    const [job] = await findJobs(query, driverId, [orderId]);
    if (!job) {
      throw new Refusal('not_found', 'You have no such job.');
    }
    return job;
  }

  server.get(
    '/orders/active',
    {schema: {response: {200: activeJobsReplySchema}}},
    async request => ({
      orders: await findActiveJobs(query, driverIdOf(request)),
    }),
  );

  server.get(
    '/orders/history',
    {
      schema: {
        querystring: historyQuerySchema,
        response: {200: historyPageSchema},
      },
    },
    request =>
      findHistoryPage(query, driverIdOf(request), request.query.cursor),
  );

  server.get(
    '/orders/:id',
    {schema: {params: idParamsSchema, response: {200: jobSchema}}},
    request => getJob(driverIdOf(request), request.params.id),
  );

  server.get(
    '/orders/:id/signature',
    {schema: {params: idParamsSchema, produces: ['image/png']}},
    async (request, reply) => {
      const driverId = driverIdOf(request);
      const png = await findSignaturePng(query, driverId, request.params.id);
      if (!png) {
        throw new Refusal('not_found', 'You have no such signature.');
      }
      return reply.type('image/png').send(png);
    },
  );

  server.get(
    '/orders/:id/eta',
    {
      schema: {
        params: idParamsSchema,
        querystring: etaQuerySchema,
        response: {200: etaReplySchema},
      },
    },
    async request => {
      const driverId = driverIdOf(request);
      const job = await getJob(driverId, request.params.id);
      const position = await findLivePosition(query, driverId);
      const [stop] = position
        ? await router.withEtas(position, [stopPoint(job, request.query.stop)])
        : [];
      return {etaSeconds: stop?.etaSeconds ?? null};
    },
  );

  server.get(
    '/earnings',
    {
      schema: {
        querystring: earningsQuerySchema,
        response: {200: earningsSchema},
      },
    },
    request => {
      const {timeZone} = request.query;
      if (!isTimeZone(timeZone)) {
        throw new Refusal(
          'bad_request',
          'timeZone: must be a name such as Europe/Berlin',
        );
      }
      return findEarnings(query, driverIdOf(request), timeZone, new Date());
    },
  );
}
