import { Button, Dialog, type DialogProps, Notice, Stack, useTheme } from '@trades/ui';
import type { ReactNode } from 'react';
import { useTexts } from '../language';
import { texts } from './texts';
import type { FormHandle } from './use-form';

interface FormProps<Values> {
  form: FormHandle<Values>;
  gap?: number;
  children: ReactNode;
}

/** The fields, below whatever concerns the whole form. */
export function Form<Values>({ form, gap, children }: FormProps<Values>) {
  const t = useTexts(texts);
  const { failure, restored } = form.state;
  return (
    <Stack gap={gap}>
      {failure ? <Notice tone="problem" text={failure} reveal /> : null}
      {restored && <Notice text={t('restored')} action={<Button label={t('discard')} onPress={form.discard} />} />}
      {children}
    </Stack>
  );
}

/** Cancel drops what was typed. Any other way out may be a slip, and keeps it as the draft. */
export function FormDialog<Values>({
  form,
  gap,
  submitLabel,
  actions,
  children,
  ...dialog
}: FormProps<Values> & DialogProps & { submitLabel?: string }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();

  function cancel() {
    form.discard();
    dialog.onClose();
  }

  const buttons = (
    <>
      {actions}
      {/* Above a phone's keyboard there is room for one button. */}
      {isOffice && <Button label={t('cancel')} onPress={cancel} />}
      <Button label={submitLabel ?? t('save')} variant="primary" onPress={form.submit} />
    </>
  );
  return (
    <Dialog actions={buttons} {...dialog}>
      <Form form={form} gap={gap}>
        {children}
      </Form>
    </Dialog>
  );
}
