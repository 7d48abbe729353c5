import { WRITABLE_KINDS } from '@trades/domain/invoicing/fields';
import { present } from '@trades/domain/locale/present';
import { linkReportPdf } from '@trades/domain/reports/api';
import { type Content, isWritten } from '@trades/domain/reports/content';
import { copyItems, itemsToCopy } from '@trades/domain/reports/copy-items';
import { finishReport, reopenReport, submitReport } from '@trades/domain/reports/progress';
import { report } from '@trades/domain/reports/report';
import { isAuthorOrAdmin } from '@trades/domain/team/author';
import { isAdmin, refuse } from '@trades/kernel';
import type { MenuItem } from '@trades/ui';
import { router } from 'expo-router';
import { openFile } from '../../platform/browser/files';
import { useAction } from '../../platform/forms';
import type { Edits } from '../../platform/forms/edits';
import { useTyped } from '../../platform/forms/use-edits';
import { useTexts } from '../../platform/language';
import { catchUp } from '../../platform/session/catch-up';
import { useActor, useOpenDevice } from '../../platform/session/device-context';
import { documentPath, type ListKind } from '../invoicing/paths';
import { texts } from './texts';
import type { ReportRows } from './use-sources';

/** What this person can do with the report now. `next` is the step that takes it further. */
export function useReportActions(sources: ReportRows, content: Content, edits: Edits, onSign: () => void) {
  const t = useTexts(texts);
  const act = useAction();
  const actor = useActor();
  const { device, client } = useOpenDevice();
  const hasText = useTyped(edits).some(({ field, value }) => field === 'text' && value) || isWritten(content);
  const { id, status, signatureId, archived } = sources.report;
  const mayChange = isAuthorOrAdmin(actor, sources.report) && !signatureId;
  const isFinal = status === 'final';

  async function advance(step: typeof finishReport) {
    await edits.save();
    if (edits.getAll().some(({ failure }) => failure)) refuse('report.unsaved');
    await device.run(step, { id });
  }
  const reopen = () => device.run(reopenReport, { id });
  const putAway = (away: boolean) => () => device.patch(report, id, { archived: away });

  async function findPdf() {
    await catchUp(device);
    return client.link(linkReportPdf, { id });
  }

  async function copy(kind: ListKind) {
    const documentId = device.newId();
    await device.run(copyItems, { id, documentId, kind, ...itemsToCopy(content, device.newId) });
    router.push(documentPath(documentId));
  }

  function nextStep(): MenuItem {
    if (isFinal) return { label: t('sign'), icon: 'signature', onPress: onSign };
    if (status === 'draft' && sources.recordings.length > 0 && !hasText) {
      return {
        label: t('submit'),
        icon: 'send',
        onPress: () => act(() => advance(submitReport), { done: t('wasSubmitted') }),
      };
    }
    return {
      label: t('finish'),
      icon: 'check',
      onPress: () => act(() => advance(finishReport)),
    };
  }

  const mayCopy = isAdmin(actor) && isFinal && content.items.length > 0;
  return {
    next: mayChange ? nextStep() : undefined,
    outputs: present<MenuItem>(
      isFinal && { label: t('pdf'), icon: 'print', onPress: () => act(() => openFile(findPdf)) },
      ...WRITABLE_KINDS.map(
        (kind) => mayCopy && { label: t(`copy.${kind}`), icon: kind, onPress: () => act(() => copy(kind)) },
      ),
    ),
    changes: present<MenuItem>(
      mayChange && isFinal && { label: t('reopen'), icon: 'edit', onPress: () => act(reopen) },
      mayChange && archived && { label: t('restore'), icon: 'archive', onPress: () => act(putAway(false)) },
      mayChange &&
        !archived && {
          label: t('archive'),
          icon: 'archive',
          onPress: () => act(putAway(true), { done: t('wasArchived'), undo: putAway(false) }),
        },
    ),
  };
}
