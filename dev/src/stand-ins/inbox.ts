import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderPage } from './page';

export const INBOX_PATH = '/dev/inbox';
const MAX_MAIL_COUNT = 1000;

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  close: () => void;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startInbox(): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.unshift({
          to: envelope.rcptTo.map((recipient) => recipient.address).join(', '),
          subject,
          text,
        });
        mails.splice(MAX_MAIL_COUNT);
        done();
      }, done);
    },
  });
  // A killed server process resets its connection; that is no failure of the inbox.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}?pool=true`,
    mails,
    close: () => smtpServer.close(),
  };
}

function renderMail({ to, subject, text }: ReceivedMail): string {
  return `<article><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(to)}</small><pre>${escapeHtml(text)}</pre></article>`;
}

export function registerInboxRoutes(http: FastifyInstance, { mails }: Inbox): void {
  http.get(INBOX_PATH, (_request, reply) => {
    const list = mails.map(renderMail).join('') || '<article><p>No mail yet.</p></article>';
    return reply
      .type('text/html')
      .header('refresh', '10')
      .send(renderPage('Inbox', `<h1>Inbox</h1>${list}`));
  });
  http.get(`${INBOX_PATH}.json`, () => mails);
}
