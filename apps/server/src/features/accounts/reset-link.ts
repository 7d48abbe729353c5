import * as z from 'zod';
import type { Services } from '../../platform/feature';
import { secretLink } from '../../platform/settings';

/** It works once, because it opens only a password that was set before it was made. */
export const RESET_TOKEN = {
  purpose: 'reset',
  lifetimeMs: 60 * 60_000,
  claims: z.object({ email: z.string(), madeAtMs: z.int() }),
};

export async function resetLink({ settings, secrets }: Pick<Services, 'settings' | 'secrets'>, email: string) {
  const { token, expiresAt } = await secrets.sign(RESET_TOKEN, { email, madeAtMs: Date.now() });
  return { link: secretLink(settings, '/reset', token), expiresAt };
}
