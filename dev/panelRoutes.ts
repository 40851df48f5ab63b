import express, {type Router} from 'express';
import type {Query} from '../server/src/database/database';
import type {Mail} from '../server/src/mail/mailer';
import type {PanelAction, PanelState} from './panelState';
import {bookSampleOrders} from './sample/orders';

interface Options {
  query: Query;
  apiUrl: string;
  mails: Mail[];
  sampleOrders: {on: boolean};
}

/** Lets the panel play the operator, with the same plain SQL that one would type. */
export function panelRoutes({
  query,
  apiUrl,
  mails,
  sampleOrders,
}: Options): Router {
  async function readState(): Promise<PanelState> {
    return {
      apiUrl,
      sampleOrders: sampleOrders.on,
      mails: mails.slice(0, 2),
      drivers: await query(
        `SELECT drivers.id, email, status FROM drivers JOIN accounts ON accounts.id = auth_user_id
         ORDER BY submitted_at DESC LIMIT 5`,
      ),
      orders: await query(
        'SELECT reference, status, tracking_token FROM live_orders ORDER BY driver IS NULL, reference LIMIT 10',
      ),
    };
  }

  async function act(action: PanelAction): Promise<unknown> {
    switch (action.type) {
      case 'decide':
        return query(
          `UPDATE drivers SET status = $2, rejection_reason = 'The licence photo is too blurred to read.'
           WHERE id = $1 AND status <> $2`,
          [action.driverId, action.status],
        );
      case 'book':
        return bookSampleOrders(query, action.near, action.count);
      case 'cancel':
        return query(
          `UPDATE orders SET status = 'cancelled' WHERE reference = $1`,
          [action.reference],
        );
      case 'sampleOrders':
        sampleOrders.on = action.on;
    }
  }

  return express
    .Router()
    .get('/panel', async (_request, response) =>
      response.json(await readState()),
    )
    .post('/panel', express.json(), async (request, response) => {
      const refusal = await act(request.body).then(
        () => '',
        (error: Error) => error.message,
      );
      response.json({refusal});
    });
}
