import {
  idParamsSchema,
  OK,
  okSchema,
  signatureReportSchema,
  statusReportSchema,
} from '@waybill/contract';
import {driverIdOf} from '../auth/requireSession';
import type {Context, Server} from '../context';
import {decodeSignature} from '../images/decode';
import {recordStep} from './recordStep';

const stepSchemas = {params: idParamsSchema, response: {200: okSchema}};

export async function stepRoutes(server: Server, {db}: Context): Promise<void> {
  server.post(
    '/orders/:id/status',
    {schema: {...stepSchemas, body: statusReportSchema}},
    async request => {
      const step = {...request.body, orderId: request.params.id};
      await recordStep(db, driverIdOf(request), step);
      return OK;
    },
  );

  server.post(
    '/orders/:id/signature',
    {schema: {...stepSchemas, body: signatureReportSchema}},
    async request => {
      const {receiverName, pngBase64, at, position} = request.body;
      await recordStep(db, driverIdOf(request), {
        orderId: request.params.id,
        status: 'delivered',
        at,
        position,
        signature: {receiverName, png: await decodeSignature(pngBase64)},
      });
      return OK;
    },
  );
}
