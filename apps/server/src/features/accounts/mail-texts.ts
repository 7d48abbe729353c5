import type { Language } from '@trades/domain/company/contact';
import type { MailText } from '../../platform/mail/smtp';
import { CODE_LIFETIME_MINUTES } from './codes';
import { RESET_TOKEN } from './reset-link';

const RESET_MINUTES = RESET_TOKEN.lifetimeMs / 60_000;

export const codeMail = (code: string): Record<Language, MailText> => ({
  en: {
    subject: 'Your sign-in code',
    text: `Enter this code to sign in:

${code}

It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this mail.`,
  },
  de: {
    subject: 'Ihr Anmeldecode',
    text: `Mit diesem Code melden Sie sich an:

${code}

Er gilt einmal und ${CODE_LIFETIME_MINUTES} Minuten lang. Wenn Sie ihn nicht angefordert haben, müssen Sie nichts tun.`,
  },
});

export const resetMail = (link: string): Record<Language, MailText> => ({
  en: {
    subject: 'Choose a new password',
    text: `Open this link to choose a new password:

${link}

It works once, for ${RESET_MINUTES} minutes. If you did not ask for it, your password stays as it is.`,
  },
  de: {
    subject: 'Neues Passwort festlegen',
    text: `Über diesen Link legen Sie ein neues Passwort fest:

${link}

Er gilt einmal und ${RESET_MINUTES} Minuten lang. Wenn Sie ihn nicht angefordert haben, bleibt Ihr Passwort, wie es ist.`,
  },
});
