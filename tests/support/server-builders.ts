import { randomUUID } from 'node:crypto';
import { addAccount, hashPassword } from '../../apps/server/src/features/accounts/accounts';
import { startSession } from '../../apps/server/src/features/accounts/sessions';
import { createCompany } from '../../apps/server/src/features/accounts/set-up';
import { httpClient } from './http-client';

export const PASSWORD = 'ladder and brush 7';

export const LAWFUL_COMPANY = {
  name: 'Malerbetrieb Brandt',
  trades: ['painter'],
  street: 'Lindenstraße 12',
  postcode: '50674',
  city: 'Köln',
  country: 'DE',
  email: 'buero@brandt.example',
  taxNumber: '214/5678/9012',
  hourlyRate: '62.00',
  iban: 'DE89370400440532013000',
};

export const newAddress = (name = 'someone') => `${name}-${randomUUID().slice(0, 8)}@brandt.example`;

/** The token in a set-up, invitation or reset link, or in a text that holds one. */
export const tokenIn = (text) => text.match(/#token=(\S+)/)[1];

/** A session's account and tokens, with an HTTP client that uses them. */
export function signedIn(server, { account, ...tokens }) {
  return { ...account, ...tokens, ...httpClient(server.address, tokens.accessToken) };
}

/** Sets up a further firm that can issue invoices, and gives its signed-in admin. */
export async function setUpFirm(server, company = {}) {
  const founder = { name: 'Petra Brandt', email: newAddress('petra'), password: PASSWORD };
  const account = await createCompany(server, { ...founder, company: { ...LAWFUL_COMPANY, ...company } });
  return signedIn(server, await startSession(server, account));
}

/** Adds a signed-in worker, or with `role` an admin, to the firm of `admin`. */
export async function addWorker(server, { companyId }, person = {}) {
  const defaults = { name: 'Jonas Weber', email: newAddress('jonas'), role: 'worker' };
  const details = { ...defaults, ...person, companyId, passwordHash: await hashPassword(PASSWORD) };
  const account = await server.sync.write(companyId, (commit) => addAccount(commit, details));
  return signedIn(server, await startSession(server, account));
}
