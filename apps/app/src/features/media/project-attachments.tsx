import { attachment, isKeptByDefault } from '@trades/domain/media/attachment';
import { ATTACHMENT, checkSize } from '@trades/domain/media/kinds';
import { project } from '@trades/domain/projects/project';
import { Button, EmptyState, Section } from '@trades/ui';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { useRow, useRows } from '../../platform/database/hooks';
import { readBytes } from '../../platform/files/vault';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useActor, useOpenDevice } from '../../platform/session/device-context';
import { EmptyList } from '../shell/empty-list';
import { AttachmentRow } from './attachment-row';
import { texts } from './texts';
import { useAddEach } from './use-add-each';

export function ProjectAttachments({ projectId }: { projectId: string }) {
  const t = useTexts(texts);
  const actor = useActor();
  const site = useRow(project, projectId);
  const rows = useRows(attachment, { where: { projectId }, orderBy: { addedAt: 'desc' } });
  if (!rows || !site) return null;
  if (rows.length === 0) {
    return (
      <EmptyList>
        <EmptyState icon="attachment" title={t('noPlans')} text={`${t('noPlansText')} ${t('plansHint')}`} />
      </EmptyList>
    );
  }
  return (
    <Section title={t('plans')} hint={t('plansHint')} flush>
      {rows.map((row) => (
        <AttachmentRow key={row.id} row={row} keptByDefault={isKeptByDefault(actor, site)} />
      ))}
    </Section>
  );
}

export function AttachFiles({ projectId, variant }: { projectId: string; variant?: 'primary' }) {
  const t = useTexts(texts);
  const act = useAction();
  const { device, files } = useOpenDevice();
  const { userId: authorId } = useActor();
  const { addEach, progress } = useAddEach();

  async function save({ uri, name, size, mimeType = '' }: DocumentPickerAsset): Promise<void> {
    // Before it is read into memory.
    if (size) checkSize(ATTACHMENT, size);
    const bytes = await readBytes(uri);
    const file = await files.add(ATTACHMENT, { bytes, type: mimeType });
    await device.create(attachment, {
      projectId,
      authorId,
      file,
      name,
      sizeBytes: bytes.length,
      addedAt: device.now(),
    });
  }

  async function attach(): Promise<void> {
    const { assets } = await getDocumentAsync({ type: [...ATTACHMENT.types], multiple: true, base64: false });
    await addEach(assets ?? [], ({ name }) => name, save);
  }

  return <Button label={progress ?? t('attach')} icon="attachment" variant={variant} onPress={() => act(attach)} />;
}
