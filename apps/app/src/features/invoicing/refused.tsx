import type { Draft } from '@trades/domain/invoicing/draft';
import { issueDocument } from '@trades/domain/invoicing/issue';
import type { OutboxItem } from '@trades/sync/device';
import { Button, Notice } from '@trades/ui';
import { useAction } from '../../platform/forms';
import { useExplain, useTexts } from '../../platform/language';
import { useDevice, useSyncState } from '../../platform/session/device-context';
import { texts } from './texts';

export const refusedIssues = (outbox: readonly OutboxItem[], id: string): OutboxItem[] =>
  outbox.filter(
    ({ state, operation }) =>
      state === 'rejected' &&
      operation.kind === 'command' &&
      operation.name === issueDocument.name &&
      operation.input.id === id,
  );

function idsIn({ operation, effects }: OutboxItem): unknown[] {
  const given = 'input' in operation ? operation.input : 'values' in operation ? operation.values : {};
  return [...effects.map(({ id }) => id), given.documentId, given.quoteId];
}

/** What the server refused of this document. */
export function Refused({ draft: { document, lines } }: { draft: Draft }) {
  const t = useTexts(texts);
  const explain = useExplain();
  const act = useAction();
  const device = useDevice();
  const { outbox } = useSyncState();
  const ownIds = new Set<unknown>([document, ...lines].map(({ id }) => id));
  const issue = refusedIssues(outbox, document.id).at(-1);
  const other = outbox.findLast(
    (item) => item !== issue && item.state === 'rejected' && idsIn(item).some((id) => ownIds.has(id)),
  );
  return (
    <>
      {issue && (
        <Notice
          tone="problem"
          title={t(document.status === 'draft' ? 'notIssued' : 'refused')}
          text={explain(issue.refusal)}
          reveal
          action={<Button label={t('dismiss')} onPress={() => act(() => device.discard(issue.id))} />}
        />
      )}
      {other && (
        <Notice
          tone="problem"
          title={t('refused')}
          text={explain(other.refusal)}
          action={<Button label={t('review')} href="/sync" />}
        />
      )}
    </>
  );
}
