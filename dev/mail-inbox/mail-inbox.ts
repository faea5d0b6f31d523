import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { renderInboxPage } from './inbox-page';
import { findSignInCode, type ReceivedMail } from './received-mail';

const HOST = '127.0.0.1';
const MAX_MAIL_COUNT = 1000;

export interface MailInbox {
  smtpUrl: string;
  /** Lists the mail. `GET /code?email=` responds with `{ code }`, that address's latest code. */
  pageUrl: string;
  mails: readonly ReceivedMail[];
  close(): Promise<void>;
}

interface MailInboxOptions {
  /** The default is an ephemeral port. */
  pagePort?: number;
  onMail?: (mail: ReceivedMail) => void;
}

async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts an SMTP server that keeps mail in memory and delivers none. */
export async function startMailInbox(options: MailInboxOptions = {}): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = {
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
        };
        if (mails.push(mail) > MAX_MAIL_COUNT) mails.shift();
        options.onMail?.(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`mail inbox: ${error.message}`));

  const pageServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${HOST}`);
    if (pathname === '/code') {
      response.setHeader('content-type', 'application/json');
      response.end(
        JSON.stringify({ code: findSignInCode(mails, searchParams.get('email') ?? '') }),
      );
    } else {
      response.setHeader('content-type', 'text/html; charset=utf-8');
      response.end(renderInboxPage(mails));
    }
  });

  return {
    smtpUrl: `smtp://${HOST}:${await listenOnLoopback(smtpServer.server)}`,
    pageUrl: `http://${HOST}:${await listenOnLoopback(pageServer, options.pagePort)}`,
    mails,
    async close() {
      pageServer.closeAllConnections();
      await promisify(pageServer.close).call(pageServer);
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
