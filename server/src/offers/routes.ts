import {
  acceptReplySchema,
  idParamsSchema,
  offerAnswerSchema,
  offersReplySchema,
  OK,
  okSchema,
} from '@waybill/contract';
import {driverIdOf} from '../auth/requireSession';
import type {Context, Server} from '../context';
import {acceptOffer, declineOffer} from './answerOffer';
import {listOffers} from './listOffers';

const answerSchemas = {params: idParamsSchema, body: offerAnswerSchema};

export async function offerRoutes(
  server: Server,
  context: Context,
): Promise<void> {
  server.get(
    '/offers',
    {schema: {response: {200: offersReplySchema}}},
    async request => ({offers: await listOffers(context, driverIdOf(request))}),
  );

  server.post(
    '/offers/:id/accept',
    {schema: {...answerSchemas, response: {200: acceptReplySchema}}},
    async request => ({
      accepted: await acceptOffer(context.db, {
        driverId: driverIdOf(request),
        pickupPointId: request.params.id,
        orderIds: request.body.orderIds,
      }),
    }),
  );

  server.post(
    '/offers/:id/decline',
    {schema: {...answerSchemas, response: {200: okSchema}}},
    async request => {
      await declineOffer(context.db.query, {
        driverId: driverIdOf(request),
        pickupPointId: request.params.id,
        orderIds: request.body.orderIds,
      });
      return OK;
    },
  );
}
