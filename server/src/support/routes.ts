import {ticketFormSchema, ticketReplySchema} from '@waybill/contract';
import {driverIdOf} from '../auth/requireSession';
import type {Context, Server} from '../context';
import {createTicket} from './queries';

export async function ticketRoute(
  server: Server,
  {db}: Context,
): Promise<void> {
  server.post(
    '/tickets',
    {schema: {body: ticketFormSchema, response: {200: ticketReplySchema}}},
    request => createTicket(db, driverIdOf(request), request.body),
  );
}
