import { PASSWORD_LENGTH_MIN } from '@trades/domain/accounts/session';
import { type FormHandle, FormPassword } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

/** Password managers file a password under the field that is marked as the user name. */
export const ACCOUNT_ADDRESS = { inputMode: 'email', autoComplete: 'username' } as const;

interface NewPasswordProps {
  form: FormHandle<{ password: string }>;
  label: string;
  autoFocus?: boolean;
}

export function NewPasswordField(props: NewPasswordProps) {
  const hint = useTexts(texts)('passwordHint', { length: PASSWORD_LENGTH_MIN });
  return <FormPassword name="password" hint={hint} autoComplete="new-password" {...props} />;
}
