import { emailAddress } from '@trades/domain/company/contact';
import { resetLink } from '../features/accounts/reset-link';
import { OperatorError } from '../platform/operator-error';
import { findSecrets } from '../platform/secrets';
import { readSettings } from '../platform/settings';

/** Needs only the server's secret, so it works while the server holds the embedded database. */
export async function printResetLink(typed: string): Promise<void> {
  const email = emailAddress.safeParse(typed).data;
  if (!email) throw new OperatorError(`${typed} is not an e-mail address.`);
  const settings = readSettings(process.env);
  const secrets = await findSecrets(settings);
  if (!secrets) throw new OperatorError(`No server has run in ${settings.dataDir}. Set DATA_DIR as for the server.`);

  const { link, expiresAt } = await resetLink({ settings, secrets }, email);
  console.error(`If ${email} has an account, this link works once, until ${expiresAt}:`);
  console.log(link);
}
