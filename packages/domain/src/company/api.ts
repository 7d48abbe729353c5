import { field } from '@trades/kernel';
import * as z from 'zod';
import { endpoint } from '../endpoint';
import { emailAddress } from './contact';

export const LOGO_BYTES_MAX = 8 * 1024 * 1024;

/** `tls` is usual on port 465 and `starttls` on 587. `none` is for a relay that needs no password. */
export const SMTP_SECURITIES = ['starttls', 'tls', 'none'] as const;

export const smtpSettings = z.object({
  host: z
    .string()
    .trim()
    .toLowerCase()
    .refine((host) => z.regexes.hostname.test(host) || z.regexes.ipv6.test(host), 'input.host'),
  port: z.int().min(1).max(65535),
  security: z.enum(SMTP_SECURITIES),
  /** Empty when the server needs no sign-in. */
  username: field.text(254).schema as z.ZodType<string, string>,
  fromAddress: emailAddress,
});
export type SmtpSettings = z.infer<typeof smtpSettings>;

export const readSmtp = endpoint({
  method: 'GET',
  path: '/company/smtp',
  summary: 'Read the company’s mail server, without its password',
  access: 'admin',
  response: z.object({ smtp: smtpSettings.extend({ hasPassword: z.boolean() }).nullable() }),
});

export const saveSmtp = endpoint({
  method: 'PUT',
  path: '/company/smtp',
  summary: 'Save the company’s mail server',
  access: 'admin',
  body: smtpSettings.extend({
    password: z.string().max(500).optional().describe('Empty keeps the saved one, if host and user name are the same'),
  }),
  response: z.object({}),
});

export const removeSmtp = endpoint({
  method: 'DELETE',
  path: '/company/smtp',
  summary: 'Forget the company’s mail server',
  access: 'admin',
  response: z.object({}),
});

export const sendTestMail = endpoint({
  method: 'POST',
  path: '/company/smtp/test',
  summary: 'Mail the caller through the saved server. A failure is a `mail.*` refusal, with the server’s `answer`',
  access: 'admin',
  response: z.object({ to: z.string() }),
});

/** Why a mail did not go out. As a refusal, each is `mail.<cause>`. */
export type MailFailureCause =
  | 'notSetUp'
  | 'hostUnknown'
  | 'hostPrivate'
  | 'unreachable'
  | 'tlsFailed'
  | 'passwordNeedsTls'
  | 'signInRefused'
  | 'senderRefused'
  | 'recipientRefused'
  | 'refused'
  | 'unconfirmed';

export const uploadLogo = endpoint({
  method: 'PUT',
  path: '/company/logo',
  summary: 'Set the logo from a PNG, JPEG or WebP file',
  access: 'admin',
  body: z.object({
    base64: z
      .string()
      .min(1)
      .max(Math.ceil(LOGO_BYTES_MAX / 3) * 4, 'logo.tooLarge'),
  }),
  response: z.object({ logoHash: z.string() }),
});

export const removeLogo = endpoint({
  method: 'DELETE',
  path: '/company/logo',
  summary: 'Remove the logo from future documents',
  access: 'admin',
  response: z.object({}),
});
