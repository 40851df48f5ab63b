import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../server/src/mail/mailer';

/** A real SMTP server that keeps what it is sent. */
export interface SmtpInbox {
  url: string;
  mails: Mail[];
  /** While true, it turns every sender away. */
  down: boolean;
  lastCodeFor(email: string): string | undefined;
  close(): Promise<void>;
}

export async function startSmtpInbox(): Promise<SmtpInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(inbox.down ? new Error('The mail server is down') : null),
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        for (const {address} of envelope.rcptTo) {
          inbox.mails.push({to: address, subject, text});
        }
        done();
      }, done);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const inbox: SmtpInbox = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails: [],
    down: false,
    lastCodeFor: email =>
      inbox.mails
        .filter(mail => mail.to === email)
        .map(mail => /^\d{6}\b/.exec(mail.text)?.[0])
        .findLast(Boolean),
    close: () => new Promise(resolve => server.close(resolve)),
  };
  return inbox;
}
