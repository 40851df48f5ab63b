import swagger from '@fastify/swagger';
import {errorSchema} from '@waybill/contract';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {version} from '../../package.json';
import type {Context, Server} from '../context';

/** Call before adding routes: the document is gathered from their schemas. */
export async function serveOpenApi(
  server: Server,
  {settings}: Context,
): Promise<void> {
  server.addHook('onRoute', ({schema}) => {
    if (schema?.response) {
      schema.response = {...schema.response, default: errorSchema};
    }
  });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Waybill', version},
      servers: [{url: settings.PUBLIC_URL}],
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', {schema: {hide: true}}, () => server.swagger());
}
