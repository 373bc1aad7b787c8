// Stands in for SMTP: mail stays here, where the dev panel and the tests read it.
import type { Mail } from '@hereabouts/server/core/mail';

export interface ReceivedMail extends Mail {
  code: string;
}

export type Inbox = ReturnType<typeof createInbox>;

export function createInbox(onMail?: (mail: ReceivedMail) => void) {
  const mails: ReceivedMail[] = [];
  return {
    mails,
    send(mail: Mail): Promise<void> {
      const received = { ...mail, code: /\d{6}/.exec(mail.subject)?.[0] ?? '' };
      mails.push(received);
      onMail?.(received);
      return Promise.resolve();
    },
    lastCodeFor: (address: string) => mails.findLast(({ to }) => to === address)?.code,
  };
}
