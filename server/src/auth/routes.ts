import rateLimit from '@fastify/rate-limit';
import {
  CODE_LIFETIME_MINUTES,
  codeRequestSchema,
  OK,
  okSchema,
  verifyReplySchema,
  verifyRequestSchema,
} from '@waybill/contract';
import type {Context, Server} from '../context';
import {findDriver} from '../drivers/queries';
import {Refusal} from '../http/refusal';
import type {Mail} from '../mail/mailer';
import {
  countCodeRequest,
  hashCode,
  randomCode,
  replaceCode,
  tryCode,
  uncountCodeRequest,
} from './codes';
import {endSession, startSession} from './sessions';

// Generous, because a mobile carrier puts many drivers behind one address.
const MAX_CALLS_A_MINUTE_PER_ADDRESS = 1200;

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Waybill sign-in code',
    text: `${code} is your Waybill sign-in code.\n\nIt works for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  };
}

export async function signInRoutes(
  server: Server,
  {db, mailer, settings}: Context,
): Promise<void> {
  await server.register(rateLimit, {
    max: MAX_CALLS_A_MINUTE_PER_ADDRESS,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      new Refusal('rate_limited', 'Too many sign-in calls from this address.'),
  });

  server.post(
    '/auth/code',
    {schema: {body: codeRequestSchema, response: {200: okSchema}}},
    async ({body: {email}}) => {
      if (!(await countCodeRequest(db.query, email))) {
        throw new Refusal(
          'rate_limited',
          'Too many codes for this email. Try again in an hour.',
        );
      }
      const code = randomCode();
      // Stored only once sent: while mail is down, retrying costs the driver
      // nothing and buys a guesser no attempts.
      try {
        await mailer.send(codeMail(email, code));
      } catch (cause) {
        await uncountCodeRequest(db.query, email);
        throw new Refusal(
          'mail_unavailable',
          'The code could not be sent. Try again.',
          {cause},
        );
      }
      const codeHash = hashCode(settings.AUTH_SECRET, email, code);
      await replaceCode(db.query, email, codeHash);
      return OK;
    },
  );

  server.post(
    '/auth/verify',
    {schema: {body: verifyRequestSchema, response: {200: verifyReplySchema}}},
    async ({body: {email, code}}) => {
      const codeHash = hashCode(settings.AUTH_SECRET, email, code);
      if (!(await tryCode(db.query, email, codeHash))) {
        throw new Refusal('code_invalid', 'Code invalid');
      }
      const {token, accountId} = await startSession(db.query, email);
      return {token, driver: await findDriver(db.query, accountId)};
    },
  );
}

export async function signOutRoute(
  server: Server,
  {db}: Context,
): Promise<void> {
  server.post(
    '/auth/sign-out',
    {schema: {response: {200: okSchema}}},
    async ({session}) => {
      await endSession(db.query, session.accountId);
      return OK;
    },
  );
}
