import { CODE_LIFETIME_MINUTES } from '@/contract/api';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { HttpError } from './errors';
import { SECOND_MS } from './time';
import { awaitUpstream } from './upstream';

const STAGE_TIMEOUT_MS = 5 * SECOND_MS;
const DELIVERY_TIMEOUT_MS = 8 * SECOND_MS;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const rejectedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

function rethrowDeliveryError(error: unknown): never {
  throw rejectedRecipientSchema.safeParse(error).success
    ? new HttpError('invalidRequest', 'body.email: Rejected by the SMTP server', { cause: error })
    : error;
}

export function createMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname),
    dnsTimeout: STAGE_TIMEOUT_MS,
    connectionTimeout: STAGE_TIMEOUT_MS,
    greetingTimeout: STAGE_TIMEOUT_MS,
    socketTimeout: STAGE_TIMEOUT_MS,
  });

  return {
    async sendCode(email, code) {
      const delivery = transport.sendMail({
        from: { name: 'Leeward', address: senderAddress },
        // Nodemailer parses a string as a list of recipients, and an object as exactly one.
        to: { name: '', address: email },
        subject: 'Your Leeward code',
        text: [
          `Your Leeward code is ${code}`,
          `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Please keep it to yourself.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
      await awaitUpstream('SMTP', delivery.catch(rethrowDeliveryError), DELIVERY_TIMEOUT_MS);
    },
  };
}
