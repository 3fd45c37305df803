import { simpleParser } from 'mailparser';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './network';

/** A verification code or an invitation code, on a line of its own. */
const CODE_PATTERN = /^(\d{6}|[A-Z0-9]{10})\r?$/m;

export interface MailSink {
  smtpUrl: string;
  /** `GET <inboxUrl>/<address>` removes and returns the address's newest unread code, or ''. */
  inboxUrl: string;
  stop(): void;
}

/** Accepts every mail on loopback and keeps only its code. */
export async function startMailSink(
  onCode?: (address: string, code: string) => void,
): Promise<MailSink> {
  const unreadCodes: { address: string; code: string }[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, finish) {
      simpleParser(stream).then(mail => {
        const code = mail.text?.match(CODE_PATTERN)?.[1];
        const address = session.envelope.rcptTo[0]?.address;
        if (code && address) {
          unreadCodes.unshift({ address, code });
          onCode?.(address, code);
        }
        finish();
      }, finish);
    },
  });
  // A server that is killed while sending resets its connection.
  smtpServer.on('error', error => console.warn(`mail sink: ${error.message}`));

  const inboxServer = createServer((request, response) => {
    const address = decodeURIComponent(request.url?.slice(1) ?? '');
    const index = unreadCodes.findIndex(entry => entry.address === address);
    response.end(index < 0 ? '' : unreadCodes.splice(index, 1)[0]?.code);
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${await listenOnLoopback(smtpServer.server)}`,
    inboxUrl: `http://127.0.0.1:${await listenOnLoopback(inboxServer)}`,
    stop() {
      smtpServer.close();
      inboxServer.close();
    },
  };
}
