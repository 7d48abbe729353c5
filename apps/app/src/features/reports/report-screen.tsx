import { languageOf } from '@trades/domain/invoicing/draft';
import { versionsOf } from '@trades/domain/reports/content';
import { report, reportItem } from '@trades/domain/reports/report';
import { signReport } from '@trades/domain/reports/sign';
import { titleOf, WORDS } from '@trades/domain/reports/words';
import { isAuthorOrAdmin } from '@trades/domain/team/author';
import { isAdmin } from '@trades/kernel';
import { Button, Columns, Inline, Menu, Notice, Screen, Stack, Text, useTheme } from '@trades/ui';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useLayoutEffect, useMemo, useState } from 'react';
import { RecorderDialog } from '../../platform/audio/deferred';
import type { Edits } from '../../platform/forms/edits';
import { Stranded } from '../../platform/forms/stranded';
import { useEdits } from '../../platform/forms/use-edits';
import { useLanguage, useTexts } from '../../platform/language';
import { useActor, useCompany, useOpenDevice } from '../../platform/session/device-context';
import { MissingRecordScreen } from '../shell/dead-ends';
import { SignaturePad } from '../signatures/signature-pad';
import { reportsPath } from './paths';
import { Recordings } from './recordings';
import { ReportContent } from './report-content';
import { ReportFields } from './report-fields';
import { ReportMail } from './report-mail';
import { ReportStatus } from './report-status';
import { saveTape } from './save-tape';
import { texts } from './texts';
import { useReportActions } from './use-report-actions';
import { type ReportRows, useSources } from './use-sources';

export function ReportScreen() {
  const t = useTexts(texts);
  const sources = useSources(useLocalSearchParams<{ id: string }>().id);
  if (sources === undefined) return null;
  if (!sources)
    return <MissingRecordScreen kind={t('report')} title={t('missing')} text={t('missingText')} back="/projects" />;
  return <ReportPage key={sources.report.id} sources={sources} />;
}

function useReportEdits(sources: ReportRows): Edits {
  const edits = useEdits(report, sources.report.id, reportItem);
  useLayoutEffect(() => {
    // The rows on screen have caught up with what was saved.
    if (sources) edits.forget(({ saved }) => saved);
  }, [sources, edits]);
  return edits;
}

function ReportPage({ sources }: { sources: ReportRows }) {
  const t = useTexts(texts);
  const open = useOpenDevice();
  const actor = useActor();
  const { language } = useLanguage();
  const customerLanguage = languageOf({ company: useCompany(), customer: sources.customer });
  const { isOffice } = useTheme();
  const edits = useReportEdits(sources);
  const [dialog, setDialog] = useState<'record' | 'sign'>();
  const [valid, ...others] = useMemo(() => versionsOf(sources), [sources]);
  const { next, outputs, changes } = useReportActions(sources, valid.content, edits, () => setDialog('sign'));
  const { report: row } = sources;
  const { id, status } = row;
  const editable = status !== 'final' && isAuthorOrAdmin(actor, row);
  const close = () => setDialog(undefined);

  const recordings = <Recordings rows={sources.recordings} editable={editable} />;
  const recordingsLead = !isOffice && status !== 'final';
  const mainAction = next && (
    <Inline wrap>
      {editable && (
        <Button label={t('record')} icon="microphone" onPress={() => setDialog('record')} style={{ flexGrow: 1 }} />
      )}
      <Button {...next} variant="primary" style={{ flexGrow: 1 }} />
    </Inline>
  );
  const actions = (
    <>
      <Menu items={[...(isOffice ? [] : outputs), ...changes]} />
      {isOffice && outputs.map((output) => <Button key={output.label} {...output} />)}
    </>
  );
  return (
    <Screen
      title={titleOf(valid.content, language)}
      subtitle={sources.project.title}
      back={reportsPath(row.projectId)}
      actions={actions}
      mainAction={mainAction}
    >
      <Columns gap={isOffice ? 12 : 6} shares={[2, 1]}>
        <Stack gap={6}>
          <Stack gap={3}>
            <ReportStatus row={row} />
            <Stranded editable={editable ? [row, ...sources.items] : []} edits={edits} />
            {editable && status !== 'draft' && <Text color="secondary">{t(`about.${status}`)}</Text>}
            {others.length > 0 && (
              <Notice tone="waiting" title={t('changedMeanwhile')} text={t('changedMeanwhileText')} />
            )}
          </Stack>
          {recordingsLead && recordings}
          {editable ? <ReportFields sources={sources} edits={edits} /> : <ReportContent row={row} {...valid} />}
          {others.map((version, index) => (
            <Fragment key={index}>
              <Notice tone="waiting" text={t(version.signatures.length > 0 ? 'otherSignedVersion' : 'unseenVersion')} />
              <ReportContent row={row} {...version} />
            </Fragment>
          ))}
        </Stack>
        <Stack gap={6}>
          {isAdmin(actor) && status === 'final' && <ReportMail sources={sources} content={valid.content} />}
          {!recordingsLead && recordings}
        </Stack>
      </Columns>
      {dialog === 'record' && (
        <RecorderDialog
          title={t('voiceReport')}
          startsAtOnce
          onStart={() => row}
          onTape={(tape) => saveTape(open, tape)}
          onClose={close}
        />
      )}
      {dialog === 'sign' && (
        <SignaturePad
          purpose="report_acceptance"
          content={valid.content}
          language={customerLanguage}
          statement={WORDS[customerLanguage].statement}
          onSign={(signing, shown) => open.device.run(signReport, { ...signing, id, shown })}
          onClose={close}
        >
          {(shown) => <ReportContent row={row} content={shown} />}
        </SignaturePad>
      )}
    </Screen>
  );
}
