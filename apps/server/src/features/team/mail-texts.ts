import type { Language } from '@trades/domain/company/contact';
import type { MailText } from '../../platform/mail/smtp';
import { INVITATION_LIFETIME_DAYS } from './invitations';

export const invitationMail = (inviter: string, firm: string, link: string): Record<Language, MailText> => ({
  en: {
    subject: `Join the team of ${firm}`,
    text: `${inviter} invites you to the team of ${firm}.

Open this link to accept and choose a password:

${link}

It works once, for ${INVITATION_LIFETIME_DAYS} days. If you do not want to join, you can ignore this mail.`,
  },
  de: {
    subject: `Einladung ins Team von ${firm}`,
    text: `${inviter} lädt Sie ins Team von ${firm} ein.

Über diesen Link nehmen Sie die Einladung an und legen Ihr Passwort fest:

${link}

Er gilt einmal und ${INVITATION_LIFETIME_DAYS} Tage lang. Wenn Sie nicht beitreten möchten, müssen Sie nichts tun.`,
  },
});
