import { useQuery } from '@tanstack/react-query';
import { attachment } from '@trades/domain/media/attachment';
import { declarationOf } from '@trades/domain/media/declaration';
import { photo } from '@trades/domain/media/photo';
import { isStuck, type Upload } from '@trades/sync/device';
import { Notice, Progress } from '@trades/ui';
import { useTransfer } from '../../platform/files/hooks';
import { useExplain, useFormat, useLanguage, useTexts } from '../../platform/language';
import { useOpenDevice } from '../../platform/session/device-context';
import { texts } from '../media/texts';
import { nameOfRecord } from './describe';
import { Remedies, UnsentRow } from './unsent-row';

// These records are nothing without their file.
const DISCARDED_WITH_FILE = [photo.name, attachment.name];

export function UploadRow({ upload }: { upload: Upload }) {
  const t = useTexts(texts);
  const format = useFormat();
  const explain = useExplain();
  const { language } = useLanguage();
  const { device, store } = useOpenDevice();
  const fraction = useTransfer(upload.hash, 'own');
  const { entity, kind } = declarationOf(upload);
  const { rowId, refusal } = upload;
  const { data: record = '' } = useQuery({
    queryKey: ['local', entity.name, 'name', rowId, language],
    queryFn: () => nameOfRecord({ store, outbox: device.getState().outbox, language, format }, entity.name, rowId),
  });

  async function discard(): Promise<void> {
    // A file that is not on this device may still come from another.
    const hopeless = DISCARDED_WITH_FILE.includes(entity.name) && refusal?.reason !== 'media.lost';
    try {
      if (hopeless && (await store.count(entity, { id: rowId }))) await device.delete(entity, rowId);
    } finally {
      await device.discardUpload(upload);
    }
  }

  return (
    <UnsentRow title={texts.sentences[language][`kind.${kind.name}`] ?? kind.name} record={record}>
      {fraction !== undefined && <Progress label={t('uploading')} done={fraction} total={1} />}
      {isStuck(upload) && <Notice tone="waiting" text={t('stuck')} />}
      {refusal && <Notice tone="problem" text={explain(refusal)} />}
      {refusal && (
        <Remedies
          question={{ title: t('discardTitle'), text: t('discardText') }}
          onRetry={() => device.markUpload(upload, { state: 'waiting', attempts: 0 })}
          onDiscard={discard}
        />
      )}
    </UnsentRow>
  );
}
