import * as z from 'zod';
import type { Services } from '../../platform/feature';
import { secretLink } from '../../platform/settings';

/** It works once, because it opens only a password that was set before it was made. */
export const RESET_TOKEN = {
  purpose: 'reset',
  lifetimeMs: 60 * 60_000,
  claims: z.object({ email: z.string(), madeAtMs: z.int(), adminId: z.uuid().optional() }),
};

/** A link that an admin made works only while they are one. */
export async function resetLink(
  { settings, secrets }: Pick<Services, 'settings' | 'secrets'>,
  email: string,
  adminId?: string,
) {
  const { token, expiresAt } = await secrets.sign(RESET_TOKEN, { email, madeAtMs: Date.now(), adminId });
  return { link: secretLink(settings, '/reset', token), expiresAt };
}
