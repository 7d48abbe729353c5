import { linkSheetPdf } from '@trades/domain/measurements/api';
import { copyToQuote, quoteOf } from '@trades/domain/measurements/copy-to-quote';
import { asSeen, finishSheet, reopenSheet } from '@trades/domain/measurements/finish';
import { isInCharge, measurement } from '@trades/domain/measurements/measurement';
import type { Sheet } from '@trades/domain/measurements/sheet';
import { isAdmin } from '@trades/kernel';
import { Button, Menu, type MenuItem, useTheme } from '@trades/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { openFile } from '../../platform/browser/files';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { catchUp } from '../../platform/session/catch-up';
import { useActor, useOpenDevice } from '../../platform/session/device-context';
import { documentPath } from '../invoicing/paths';
import { RenameSheetDialog } from './rename-dialogs';
import { texts } from './texts';

export function SheetActions({ sheet }: { sheet: Sheet }) {
  const t = useTexts(texts);
  const { device, client } = useOpenDevice();
  const actor = useActor();
  const act = useAction();
  const { isOffice } = useTheme();
  const [renaming, setRenaming] = useState(false);
  const { id, status, archived } = sheet.measurement;
  const inCharge = isInCharge(actor, sheet.measurement);
  const isOpen = status !== 'final';
  const hasRows = sheet.rows.length > 0;

  const finish = () => device.run(finishSheet, asSeen(sheet));
  const reopen = () => device.run(reopenSheet, { id });
  const archive = () => device.patch(measurement, id, { archived: true });
  const restore = () => device.patch(measurement, id, { archived: false });

  async function findPdf() {
    await catchUp(device);
    return client.link(linkSheetPdf, { id });
  }

  async function copy() {
    const input = quoteOf(sheet, device.newId);
    await device.run(copyToQuote, input);
    router.push(documentPath(input.quoteId));
  }

  const outputs: (MenuItem | false)[] = [
    hasRows && { label: t('pdf'), icon: 'print', onPress: () => act(() => openFile(findPdf)) },
    hasRows && isAdmin(actor) && { label: t('copyToQuote'), icon: 'quote', onPress: () => act(copy) },
  ];
  const changes: (MenuItem | false)[] = [
    isOpen &&
      hasRows && {
        label: t('finish'),
        icon: 'lock',
        onPress: () => act(finish, { done: t('wasFinished'), undo: reopen }),
      },
    isOpen
      ? { label: t('rename'), icon: 'edit', onPress: () => setRenaming(true) }
      : { label: t('reopen'), icon: 'undo', onPress: () => act(reopen, { done: t('wasReopened'), undo: finish }) },
    archived
      ? { label: t('restore'), icon: 'archive', onPress: () => act(restore) }
      : {
          label: t('archive'),
          icon: 'archive',
          onPress: () => act(archive, { done: t('wasArchived'), undo: restore }),
        },
  ];
  return (
    <>
      <Menu items={[...(isOffice ? [] : outputs), ...(inCharge ? changes : [])]} />
      {isOffice && outputs.map((output) => output && <Button key={output.label} {...output} />)}
      {renaming && <RenameSheetDialog sheet={sheet} onClose={() => setRenaming(false)} />}
    </>
  );
}
