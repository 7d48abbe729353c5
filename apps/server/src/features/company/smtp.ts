import { readSmtp, removeSmtp, saveSmtp, sendTestMail, smtpSettings } from '@trades/domain/company/api';
import { company } from '@trades/domain/company/company';
import type { Language } from '@trades/domain/company/contact';
import { refuse } from '@trades/kernel';
import type { Services } from '../../platform/feature';
import type { Http } from '../../platform/http/routes';
import { findMailServer, replaceMailServer } from '../../platform/mail/company-server';
import type { MailServer, MailText } from '../../platform/mail/smtp';

const TEST_MAIL: Record<Language, MailText> = {
  en: { subject: 'Test mail', text: 'Your mail server works. Quotes and invoices will be sent from this address.' },
  de: {
    subject: 'Test-E-Mail',
    text: 'Ihr Mailserver funktioniert. Angebote und Rechnungen werden von dieser Adresse versendet.',
  },
};

export function smtpRoutes({ serve, limit }: Http, services: Services): void {
  const { sync, secrets, mail } = services;
  const countTest = limit({ max: 30, windowMinutes: 15 });

  const store = (companyId: string, server: MailServer | undefined) =>
    sync.write(companyId, async ({ tx, db }) => {
      await replaceMailServer({ db, secrets }, companyId, server);
      await tx.update(company, companyId, { mailReady: server !== undefined });
      return {};
    });

  serve(readSmtp, async ({ caller }) => {
    const saved = await findMailServer(services, caller.companyId);
    return { smtp: saved ? { ...smtpSettings.parse(saved), hasPassword: saved.password !== '' } : null };
  });

  serve(saveSmtp, async ({ body, caller: { companyId } }) => {
    if (!body.username) return store(companyId, { ...body, password: '' });
    const saved = await findMailServer(services, companyId);
    // Or an admin could read the saved password by pointing it at a server of their own.
    const kept = saved?.host === body.host && saved.username === body.username ? saved.password : '';
    const password = body.password || kept || refuse('mail.passwordMissing', { fields: ['password'] });
    return store(companyId, { ...body, password });
  });

  serve(removeSmtp, ({ caller }) => store(caller.companyId, undefined));

  serve(sendTestMail, async ({ caller: { companyId, email: to }, request }) => {
    await countTest(request, companyId);
    const { name, language } = await sync.read(companyId).get(company, companyId);
    const result = await mail.sendAsCompany(companyId, { fromName: name, to, ...TEST_MAIL[language] });
    return result.status === 'accepted' ? { to } : refuse(`mail.${result.cause}`, { answer: result.answer });
  });
}
