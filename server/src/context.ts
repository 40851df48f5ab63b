import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {FindSession} from './auth/sessions';
import type {Database} from './database/database';
import type {Changes} from './database/listener';
import type {Background} from './lib/background';
import type {Mailer} from './mail/mailer';
import type {Router} from './routing/router';
import type {Settings} from './settings';

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What each subject's routes and background work are built from. */
export interface Context {
  settings: Pick<
    Settings,
    'AUTH_SECRET' | 'PUBLIC_URL' | 'TRUSTED_PROXIES' | 'PING_RETENTION_DAYS'
  >;
  db: Database;
  changes: Changes;
  background: Background;
  findSession: FindSession;
  mailer: Mailer;
  router: Router;
}
