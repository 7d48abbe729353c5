import { DOCUMENT_STATES, type DocumentState } from '@trades/domain/invoicing/state';
import {
  Button,
  Chips,
  Downloading,
  EmptyState,
  List,
  NoMatch,
  Screen,
  SearchField,
  Select,
  search,
  useTheme,
} from '@trades/ui';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTexts } from '../../../platform/language';
import { useUrlState } from '../../../platform/navigation/url-state';
import { useSyncState } from '../../../platform/session/device-context';
import type { ListKind } from '../paths';
import { texts } from '../texts';
import { DocumentRow } from './document-row';
import { DocumentsTable } from './documents-table';
import { NewDocumentDialog } from './new-document';
import { useSummaries } from './use-summaries';

const STATES_OF = {
  all: DOCUMENT_STATES,
  drafts: ['draft', 'waiting'],
  unpaid: ['open', 'sent', 'partly_paid', 'overdue'],
  overdue: ['overdue'],
  paid: ['paid'],
  unanswered: ['open', 'sent'],
  accepted: ['accepted'],
  declined: ['declined'],
  expired: ['expired'],
} satisfies Record<string, readonly DocumentState[]>;

const FILTERS: Record<ListKind, (keyof typeof STATES_OF)[]> = {
  quote: ['all', 'drafts', 'unanswered', 'accepted', 'declined', 'expired'],
  invoice: ['all', 'drafts', 'unpaid', 'overdue', 'paid'],
};

export const QuotesScreen = () => <DocumentsScreen kind="quote" />;
export const InvoicesScreen = () => <DocumentsScreen kind="invoice" />;

function DocumentsScreen({ kind }: { kind: ListKind }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const { download } = useSyncState();
  const [query, setQuery] = useUrlState('q', '');
  const [filter, setFilter] = useUrlState('state', 'all', FILTERS[kind]);
  const [creating, setCreating] = useState(false);
  const all = useSummaries({ kind: kind === 'quote' ? kind : { not: 'quote' } });
  const sought = useDeferredValue(query);
  const rows = useMemo(() => {
    const inState = all?.filter((row) => STATES_OF[filter].some((state) => state === row.state)) ?? [];
    return search(inState, sought, (row) => `${row.number ?? ''} ${row.customerName} ${row.title}`);
  }, [all, filter, sought]);

  const create = { label: t(`new.${kind}`), icon: 'add', onPress: () => setCreating(true) } as const;
  const Filter = isOffice ? Chips : Select;
  const options = FILTERS[kind].map((value) => ({ value, label: t(`filter.${value}`) }));

  function content() {
    // An invoice whose payments are still to come would look overdue.
    if (download) return <Downloading {...download} />;
    if (!all) return null;
    if (all.length === 0) {
      return (
        <EmptyState
          icon={kind}
          title={t(`none.${kind}`)}
          text={t(`noneHint.${kind}`)}
          action={isOffice && <Button {...create} />}
        />
      );
    }
    if (rows.length === 0) {
      const showAll = () => router.setParams({ q: undefined, state: undefined });
      return <NoMatch action={<Button label={t('showAll')} onPress={showAll} />} />;
    }
    if (isOffice) return <DocumentsTable kind={kind} rows={rows} />;
    return <List rows={rows} renderRow={(row) => <DocumentRow summary={row} />} />;
  }

  return (
    <Screen
      title={t(`list.${kind}`)}
      back={isOffice ? undefined : '/more'}
      layout="fill"
      mainAction={<Button variant="primary" {...create} />}
      toolbar={
        Boolean(all?.length) && (
          <>
            <SearchField label={t('search')} value={query} onChange={setQuery} />
            <Filter label={t('state')} hideLabel options={options} value={filter} onChange={setFilter} />
          </>
        )
      }
    >
      {content()}
      {creating && <NewDocumentDialog kind={kind} onClose={() => setCreating(false)} />}
    </Screen>
  );
}
