import { dateIn } from '@trades/domain/calendar/zone';
import { measurement } from '@trades/domain/measurements/measurement';
import { type Project, project, usesVobRule } from '@trades/domain/projects/project';
import { isAdmin } from '@trades/kernel';
import { Button, Checkbox, EmptyState, ListRow, Stack, useTheme } from '@trades/ui';
import { router } from 'expo-router';
import { useRow, useRows } from '../../platform/database/hooks';
import { useAction } from '../../platform/forms';
import { useFormat, useTexts } from '../../platform/language';
import { useActor, useCompany, useDevice } from '../../platform/session/device-context';
import { EmptyList } from '../shell/empty-list';
import { SomeRows } from '../shell/some-rows';
import { useUserNames } from '../team/names';
import { sheetPath } from './paths';
import { SheetStatus } from './sheet-status';
import { texts } from './texts';
import { useWording } from './use-sheet';

export function ProjectMeasurements({ projectId }: { projectId: string }) {
  const t = useTexts(texts);
  const format = useFormat();
  const device = useDevice();
  const actor = useActor();
  const act = useAction();
  const names = useUserNames();
  const { timeZone } = useCompany();
  const { isOffice } = useTheme();
  const site = useRow(project, projectId);
  const sheets = useRows(measurement, { where: { projectId }, orderBy: { archived: 'asc', recordedAt: 'desc' } });
  if (!site || !sheets) return null;

  async function start() {
    const id = await device.create(measurement, { projectId, authorId: actor.userId, recordedAt: device.now() });
    router.push(sheetPath(id));
  }
  const startButton = <Button label={t('newSheet')} icon="add" onPress={() => act(start)} />;

  return (
    <>
      {sheets.length === 0 ? (
        <EmptyList>
          <EmptyState icon="measure" title={t('noSheets')} text={t('noSheetsText')} action={startButton} />
        </EmptyList>
      ) : (
        <Stack gap={2}>
          <Stack align={isOffice ? 'start' : undefined}>{startButton}</Stack>
          <Stack gap={0}>
            <SomeRows rows={sheets}>
              {(sheet) => (
                <ListRow
                  title={sheet.title || t('sheet')}
                  subtitle={`${format.date(dateIn(sheet.recordedAt, timeZone))} · ${names.get(sheet.authorId) ?? ''}`}
                  trailing={<SheetStatus record={sheet} />}
                  href={sheetPath(sheet.id)}
                />
              )}
            </SomeRows>
          </Stack>
        </Stack>
      )}
      {isAdmin(actor) && <RuleChoice site={site} />}
    </>
  );
}

function RuleChoice({ site }: { site: Project }) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  const applies = usesVobRule(site, useCompany());
  const { rule } = useWording(applies);
  return (
    <Checkbox
      label={t('vobRule')}
      hint={t('vobRuleHint', { rule })}
      value={applies}
      onChange={(vobRule) => act(() => device.patch(project, site.id, { vobRule }))}
    />
  );
}
