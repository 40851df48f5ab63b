import {
  driverPatchSchema,
  driverSchema,
  OK,
  okSchema,
  PHONE_RULE,
  profileFormSchema,
  toE164,
} from '@waybill/contract';
import type {Context, Server} from '../context';
import {Refusal} from '../http/refusal';
import {eraseAccount} from './eraseAccount';
import {getDriver, patchDriver, saveProfile} from './queries';

export async function driverRoutes(
  server: Server,
  {db}: Context,
): Promise<void> {
  const response = {200: driverSchema};

  server.post(
    '/drivers',
    {schema: {body: profileFormSchema, response}},
    async ({session, body}) => {
      await saveProfile(db.query, session.accountId, body);
      return getDriver(db.query, session.accountId);
    },
  );

  server.get('/drivers/me', {schema: {response}}, ({session}) =>
    getDriver(db.query, session.accountId),
  );

  server.patch(
    '/drivers/me',
    {schema: {body: driverPatchSchema, response}},
    async ({session, body}) => {
      const driver = await getDriver(db.query, session.accountId);
      const phone =
        body.phone && toE164(body.phone, body.country ?? driver.country);
      if (phone === null) {
        throw new Refusal('bad_request', `phone: ${PHONE_RULE}`);
      }
      await patchDriver(db.query, driver.id, {...body, phone});
      return getDriver(db.query, session.accountId);
    },
  );

  server.delete(
    '/drivers/me',
    {schema: {response: {200: okSchema}}},
    async ({session}) => {
      await eraseAccount(db, session);
      return OK;
    },
  );
}
