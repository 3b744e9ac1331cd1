import { createTransport } from 'nodemailer';
import type { Settings } from '../platform/settings';

export interface Mailer {
  /** Sends plain text only, so nothing that a user typed can become markup. */
  send: (mail: { to: string; subject: string; text: string }) => Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return {
    send: async (mail) => {
      await transport.sendMail(mail);
    },
  };
}
