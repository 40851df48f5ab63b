import multipart from '@fastify/multipart';
import {
  driverSchema,
  MAX_LICENCE_PHOTO_BYTES,
  vehicleFormSchema,
} from '@waybill/contract';
import {z} from 'zod';
import {driverIdOf} from '../auth/requireSession';
import type {Context, Server} from '../context';
import type {FastifyRequest} from 'fastify';
import {Refusal} from '../http/refusal';
import {decodeLicencePhoto} from '../images/decode';
import {getDriver} from './queries';
import {saveVehicle} from './saveVehicle';

const vehicleUploadSchema = vehicleFormSchema.safeExtend({
  licencePhoto: z
    .custom<Buffer>(Buffer.isBuffer, 'must be a file')
    .meta({type: 'string', format: 'binary'})
    .optional(),
});

async function readForm(request: FastifyRequest): Promise<void> {
  const fields: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      fields.push([part.fieldname, value]);
    }
  } catch (error) {
    // The parser's own errors carry no status, yet all of them are the sender's.
    const {message, statusCode} = error as Error & {statusCode?: number};
    throw new Refusal(
      statusCode === 413 ? 'too_large' : 'bad_request',
      message,
    );
  }
  request.body = Object.fromEntries(fields);
}

export async function vehicleRoute(
  server: Server,
  {db}: Context,
): Promise<void> {
  await server.register(multipart, {
    limits: {
      files: 1,
      fileSize: MAX_LICENCE_PHOTO_BYTES,
      fields: 10,
      fieldSize: 1024,
    },
  });

  server.post(
    '/vehicles',
    {
      preValidation: readForm,
      schema: {
        consumes: ['multipart/form-data'],
        body: vehicleUploadSchema,
        response: {200: driverSchema},
      },
    },
    async request => {
      const driverId = driverIdOf(request);
      const {licencePhoto, ...vehicle} = request.body;
      const photo = licencePhoto && (await decodeLicencePhoto(licencePhoto));
      await saveVehicle(db, driverId, vehicle, photo);
      return getDriver(db.query, request.session.accountId);
    },
  );
}
