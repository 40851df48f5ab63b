import type {Context} from '../context';
import type {Query} from '../database/database';
import type {Mail} from './mailer';

/** Hides the mail from other processes for long enough to send it. If this one dies, it comes back. */
async function claimNextMail(
  query: Query,
): Promise<(Mail & {id: string}) | undefined> {
  const [mail] = await query<Mail & {id: string}>(
    `UPDATE mail_outbox SET attempts = attempts + 1, send_after = now() + interval '2 minutes'
     WHERE id = (
       SELECT id FROM mail_outbox
       -- Each driver's oldest, or a postponed rejection could arrive after the approval that followed it.
       WHERE id IN (SELECT min(id) FROM mail_outbox GROUP BY account_id) AND send_after <= now()
       ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, subject, body AS text,
       (SELECT email FROM accounts WHERE accounts.id = account_id) AS to`,
  );
  return mail;
}

async function postponeMail(query: Query, id: string): Promise<void> {
  await query(
    `UPDATE mail_outbox SET send_after = now() + make_interval(secs => 2 ^ least(attempts, 9))
     WHERE id = $1`,
    [id],
  );
}

export async function sendQueuedMail({db, mailer}: Context): Promise<void> {
  for (;;) {
    const claimed = await claimNextMail(db.query);
    if (!claimed) {
      return;
    }
    const {id, ...mail} = claimed;
    try {
      await mailer.send(mail);
    } catch (error) {
      await postponeMail(db.query, id);
      throw error;
    }
    await db.query('DELETE FROM mail_outbox WHERE id = $1', [id]);
  }
}
