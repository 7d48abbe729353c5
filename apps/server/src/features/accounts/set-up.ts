import type { NewCompany } from '@trades/domain/accounts/api';
import type { Account } from '@trades/domain/accounts/session';
import { company } from '@trades/domain/company/company';
import { countryDefaults } from '@trades/domain/company/country';
import { refuse } from '@trades/kernel';
import { type Database, query } from '@trades/sync/server';
import { sql } from 'drizzle-orm';
import { v7 as uuid } from 'uuid';
import type { Services } from '../../platform/feature';
import { secretLink } from '../../platform/settings';
import { fillHolidays } from '../absences/holidays';
import { addAccount, hashPassword } from './accounts';

interface Founding {
  name: string;
  email: string;
  password: string;
  company: NewCompany;
}

export async function countCompanies(db: Database): Promise<number> {
  const [counted] = await query<{ total: number }>(db, sql`select count(*)::int as total from companies`);
  return counted?.total ?? 0;
}

// Derived from the number of companies, so that it is the same after a restart and works once.
async function setUpToken({ settings, secrets }: Services, db: Database): Promise<string | undefined> {
  const companies = await countCompanies(db);
  return companies === 0 || settings.furtherCompanies ? secrets.digest('set-up', String(companies)) : undefined;
}

/** Nothing once there is a company, unless the operator allows further ones. */
export async function setUpLink(services: Services): Promise<string | undefined> {
  const token = await setUpToken(services, services.db);
  return token && secretLink(services.settings, '/setup', token);
}

export function setUpByLink(services: Services, token: string, founding: Founding): Promise<Account> {
  // Digests are compared, so that the time taken tells nothing about the token.
  const blind = (text: string) => services.secrets.digest('comparison', text);
  return createCompany(services, founding, async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('trades.set-up'))`);
    const expected = await setUpToken(services, db);
    if (!expected || blind(expected) !== blind(token)) refuse('link.invalid');
  });
}

/** Creates a company with its first admin. `permit` can refuse, within the same transaction. */
export async function createCompany(
  { sync }: Services,
  { name, email, password, company: given }: Founding,
  permit?: (db: Database) => Promise<void>,
): Promise<Account> {
  const companyId = uuid();
  const passwordHash = await hashPassword(password);
  return sync.write(companyId, async (commit) => {
    await permit?.(commit.db);
    const defaults = countryDefaults(given.country, commit.now.slice(0, 10));
    await commit.tx.insert(company, { ...defaults, ...given, id: companyId });
    await fillHolidays(commit, companyId);
    return addAccount(commit, { companyId, name, email, role: 'admin', passwordHash });
  });
}
