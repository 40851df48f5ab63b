import {purgeSpentCodes} from './auth/codes';
import {purgeExpiredSessions} from './auth/sessions';
import type {Context} from './context';
import {purgeOldPings} from './location/queries';

export async function purgeOldData({db, settings}: Context): Promise<void> {
  await purgeSpentCodes(db.query);
  await purgeExpiredSessions(db.query);
  await purgeOldPings(db.query, settings.PING_RETENTION_DAYS);
}
