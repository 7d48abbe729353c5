import { WRITABLE_KINDS } from '@trades/domain/invoicing/fields';
import { project } from '@trades/domain/projects/project';
import { Button, EmptyState, Inline, Section, Stack, useTheme } from '@trades/ui';
import { useState } from 'react';
import { useRow } from '../../../platform/database/hooks';
import { useAction } from '../../../platform/forms';
import { useTexts } from '../../../platform/language';
import { texts } from '../texts';
import { DocumentRow } from './document-row';
import { useStartDraft } from './new-document';
import { useSummaries } from './use-summaries';

const ROWS_PER_STEP = 20;

/** The section of a project's or a customer's page that holds its quotes and invoices. For admins only. */
export function DocumentList({ projectId, customerId }: { projectId?: string; customerId?: string }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const act = useAction();
  const startDraft = useStartDraft();
  const job = useRow(project, projectId);
  const summaries = useSummaries(projectId ? { projectId } : { customerId });
  const [shownCount, setShownCount] = useState(ROWS_PER_STEP);
  const buyerId = job?.customerId ?? customerId;
  if (!summaries || !buyerId) return null;

  const buttons = WRITABLE_KINDS.map((kind) => (
    <Button key={kind} label={t(`new.${kind}`)} icon="add" onPress={() => act(() => startDraft(kind, buyerId, job))} />
  ));
  return (
    <Stack gap={3}>
      <Section title={t('documents')} action={isOffice && buttons} flush>
        {summaries.length === 0 && <EmptyState icon="invoice" title={t('noDocuments')} />}
        {summaries.slice(0, shownCount).map((summary) => (
          <DocumentRow key={summary.id} summary={summary} hideCustomer />
        ))}
      </Section>
      {summaries.length > shownCount && (
        <Button label={t('showMore')} variant="quiet" onPress={() => setShownCount(shownCount + ROWS_PER_STEP)} />
      )}
      {!isOffice && <Inline wrap>{buttons}</Inline>}
    </Stack>
  );
}
