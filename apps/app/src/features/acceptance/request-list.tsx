import { acceptanceRequest } from '@trades/domain/acceptance/request';
import { Icon, ListRow, Section, Status } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { joined, useTexts } from '../../platform/language';
import { useToday } from '../../platform/session/use-today';
import { SomeRows } from '../shell/some-rows';
import { UnsentMark } from '../shell/unsent-mark';
import { requestPath } from './paths';
import { texts } from './texts';

/** The quotes that wait for a signature, if there are any. A project also keeps its signed ones while they are valid. */
export function RequestList({ projectId }: { projectId?: string }) {
  const t = useTexts(texts);
  const requests = useRows(acceptanceRequest, {
    where: { projectId, validUntil: { gte: useToday() }, status: { in: projectId ? ['open', 'signed'] : ['open'] } },
    orderBy: { validUntil: 'asc' },
  });
  if (!requests?.length) return null;
  return (
    <Section title={t('toSign')} flush>
      <SomeRows rows={requests} firstCount={3}>
        {({ id, status, offer }) => (
          <ListRow
            leading={<Icon name="signature" color="action" />}
            title={t('quote', { number: offer.number })}
            subtitle={joined(offer.title, !projectId && offer.customer)}
            trailing={
              <>
                {status === 'signed' && <Status tone="done" label={t('signed')} />}
                <UnsentMark rowId={id} />
              </>
            }
            href={requestPath(id)}
          />
        )}
      </SomeRows>
    </Section>
  );
}
