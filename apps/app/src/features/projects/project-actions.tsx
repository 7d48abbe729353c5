import { type Project, project } from '@trades/domain/projects/project';
import { Button, Menu } from '@trades/ui';
import { useAction, useDeletion, useFormDialog } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { ProjectDialog } from './project-dialog';
import { STATUS_LOOKS } from './project-row';
import { texts } from './texts';

const NEXT_STATUSES = ['active', 'done', 'archived'] as const;

export function ProjectActions({ row, listHref }: { row: Project; listHref: string }) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  const editing = useFormDialog(project, 'patch');
  const mark = (status: Project['status']) => () => device.patch(project, row.id, { status });
  const deletion = useDeletion(project, row.id, {
    restore: mark(row.status),
    listHref,
    words: {
      question: t('deleteTitle', { title: row.title }),
      warning: t('deleteText'),
      confirm: t('delete'),
      deleted: t('wasDeleted'),
      archived: t('keptForHistory'),
    },
  });
  const changes = NEXT_STATUSES.filter((status) => status !== row.status).map((status) => ({
    label: t(`mark.${status}`),
    icon: STATUS_LOOKS[status].icon,
    onPress: () => act(mark(status), { done: t('marked', { status: t(status) }), undo: mark(row.status) }),
  }));
  return (
    <>
      <Button label={t('edit')} icon="edit" iconOnly onPress={editing.open} />
      <Menu items={[...changes, { label: t('delete'), icon: 'delete', danger: true, onPress: deletion.start }]} />
      {editing.shown && <ProjectDialog project={row} {...editing.shown} />}
      {deletion.dialog}
    </>
  );
}
