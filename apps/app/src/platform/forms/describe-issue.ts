import type * as z from 'zod';
import type { texts } from './texts';

/** A sentence for each of zod's own issues. A rule with a message of its own names a reason instead. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: typeof texts.en): string {
  if (issue.code === 'invalid_value') return t('choose');
  if ((issue.input ?? '') === '') return t('required');
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('wholeNumber');
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return t('chooseSome');
    return t(issue.origin === 'string' ? 'tooShort' : 'tooSmall', { limit: `${issue.minimum}` });
  }
  if (issue.code === 'too_big')
    return t(issue.origin === 'string' ? 'tooLong' : 'tooBig', { limit: `${issue.maximum}` });
  return t('invalid');
}
