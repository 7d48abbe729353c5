import { present } from '@trades/domain/locale/present';
import { contentSchema } from '@trades/domain/reports/content';
import { type Report, report } from '@trades/domain/reports/report';
import { signature } from '@trades/domain/signatures/signature';
import { Button, EmptyState, ListRow, Stack, useTheme } from '@trades/ui';
import { router } from 'expo-router';
import { useRow, useRows } from '../../platform/database/hooks';
import { useAction } from '../../platform/forms';
import { joined, useFormat, useTexts } from '../../platform/language';
import { EmptyList } from '../shell/empty-list';
import { SomeRows } from '../shell/some-rows';
import { useUserNames } from '../team/names';
import { reportPath } from './paths';
import { ReportStatus } from './report-status';
import { texts } from './texts';
import { useNewReport } from './use-new-report';
import { VoiceReport } from './voice-report';

const EXCERPT_LENGTH = 200;

export function ProjectReports({ projectId }: { projectId: string }) {
  const t = useTexts(texts);
  const act = useAction();
  const names = useUserNames();
  const newReport = useNewReport();
  const { isOffice } = useTheme();
  const rows = useRows(report, {
    where: { projectId },
    orderBy: { archived: 'asc', date: 'desc', recordedAt: 'desc' },
  });
  if (!rows) return null;

  const write = async () => router.push(reportPath(await newReport(projectId)));
  const writeButton = <Button label={t('writeReport')} icon="edit" onPress={() => act(write)} />;
  return (
    <>
      {rows.length === 0 ? (
        <EmptyList>
          <EmptyState icon="report" title={t('noReports')} text={t('noReportsText')} action={writeButton} />
        </EmptyList>
      ) : (
        <Stack gap={2}>
          <Stack align={isOffice ? 'start' : undefined}>{writeButton}</Stack>
          <Stack gap={0}>
            <SomeRows rows={rows} firstCount={20}>
              {(row) => <ReportRow row={row} authorName={names.get(row.authorId)} />}
            </SomeRows>
          </Stack>
        </Stack>
      )}
      <VoiceReport projectId={projectId} />
    </>
  );
}

function ReportRow({ row, authorName }: { row: Report; authorName?: string }) {
  const t = useTexts(texts);
  const format = useFormat();
  const signed = useRow(signature, row.signatureId);
  const { date, text, extraWork } = signed ? contentSchema.parse(signed.shown) : row;
  return (
    <ListRow
      title={joined(format.day(date), extraWork && t('extraWork'))}
      subtitle={present(authorName, text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')).join(': ')}
      trailing={<ReportStatus row={row} />}
      href={reportPath(row.id)}
    />
  );
}
