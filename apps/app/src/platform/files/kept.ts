import type { RecordFile } from '@trades/domain/media/api';
import { type Attachment, attachment, isKeptByDefault } from '@trades/domain/media/attachment';
import { PROJECT_STATUSES, project } from '@trades/domain/projects/project';
import { type Actor, entity, field } from '@trades/kernel';
import type { Store } from '../database/store';

/** Only on this device. Its id is the attachment's. */
export const offlineChoice = entity('offline_choices', { fields: { kept: field.bool() }, workerSees: 'none' });

export const chooseOffline = (store: Store, attachmentId: string, kept: boolean): Promise<void> =>
  store.write([{ kind: 'put', entity: offlineChoice, fields: ['id', 'kept'], rows: [[attachmentId, kept]] }]);

export const fileOf = ({ id, file }: Attachment): RecordFile => ({
  entity: attachment.name,
  rowId: id,
  field: 'file',
  hash: file,
});

/** The files that this device fetches before anyone asks, and never drops for want of room. */
export async function keptFiles(store: Store, actor: Actor): Promise<RecordFile[]> {
  const choices = new Map((await store.select(offlineChoice, {})).map(({ id, kept }) => [id, kept]));
  const statuses = PROJECT_STATUSES.filter((status) => isKeptByDefault(actor, { status }));
  const projects = await store.select(project, { where: { status: { in: statuses } } });
  const candidates = [
    ...(await store.select(attachment, { where: { id: { in: [...choices.keys()] } } })),
    ...(await store.select(attachment, { where: { projectId: { in: projects.map(({ id }) => id) } } })),
  ];
  return candidates.filter(({ id }) => choices.get(id) !== false).map(fileOf);
}
