import { customer } from '@trades/domain/customers/customer';
import { byRelevance, OPEN_STATUSES, PROJECT_STATUSES, type Project, project } from '@trades/domain/projects/project';
import { isAdmin } from '@trades/kernel';
import {
  Button,
  Chips,
  type Column,
  Columns,
  EmptyState,
  List,
  Screen,
  SearchField,
  Select,
  Split,
  Stack,
  search,
  Table,
  useTheme,
} from '@trades/ui';
import { useMemo } from 'react';
import { useCount, useRows } from '../../platform/database/hooks';
import { useFormDialog } from '../../platform/forms';
import { useFormat, useTexts } from '../../platform/language';
import { useListRoute, useUrlState } from '../../platform/navigation/url-state';
import { useActor } from '../../platform/session/device-context';
import { UnreadMessages } from '../chat/unread';
import { EmptyList } from '../shell/empty-list';
import { WithUnsentMark } from '../shell/unsent-mark';
import { ProjectDialog } from './project-dialog';
import { ProjectPage } from './project-page';
import { ProjectRow, ProjectStatus } from './project-row';
import { texts } from './texts';

const FILTERS = ['open', ...PROJECT_STATUSES, 'all'] as const;

type Listed = Project & { customerName: string };
type ColumnKey = 'title' | 'customerName' | 'siteAddress' | 'status' | 'startDate' | 'endDate';

export function ProjectsScreen() {
  const { id, listHref, open } = useListRoute('/projects', ['q', 'status', 'sort']);
  return (
    <Split
      list={<ProjectList currentId={id} onOpen={open} />}
      detail={id && <ProjectPage key={id} id={id} listHref={listHref} />}
    />
  );
}

function ProjectList({ currentId, onOpen }: { currentId?: string; onOpen(id: string): void }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const mayAdd = isAdmin(useActor());
  const [query, setQuery] = useUrlState('q', '');
  const [filter, setFilter] = useUrlState('status', 'open', FILTERS);
  const [sort, setSort] = useUrlState('sort', '');
  const adding = useFormDialog(project, 'create');
  const columns = useColumns();
  const rows = useFoundProjects(filter, query);
  const total = useCount(project);

  // What was searched for is most often a finished project, so the search outlasts the filter.
  const widen = () => (filter === 'all' ? setQuery('') : setFilter('all'));
  const empty = rows && total !== undefined && (
    <EmptyList onClearFilters={total > 0 && widen}>
      <EmptyState
        icon="project"
        title={t(mayAdd ? 'none' : 'noAssignments')}
        text={t(mayAdd ? 'noneText' : 'noAssignmentsText')}
        action={mayAdd && isOffice && <Button label={t('add')} onPress={adding.open} />}
      />
    </EmptyList>
  );
  const searchField = <SearchField label={t('search')} value={query} onChange={setQuery} />;
  const options = FILTERS.map((value) => ({ value, label: t(value) }));
  const status = { label: t('status'), hideLabel: true, options, value: filter, onChange: setFilter };
  const toolbar =
    isOffice && !currentId ? (
      <>
        {searchField}
        <Chips {...status} />
      </>
    ) : (
      <Stack grow={isOffice}>
        <Columns always gap={2} shares={[5, 3]}>
          {searchField}
          <Select {...status} />
        </Columns>
      </Stack>
    );

  return (
    <Screen
      title={t('projects')}
      layout="fill"
      toolbar={total !== 0 && toolbar}
      mainAction={mayAdd && <Button label={t('new')} icon="add" variant="primary" onPress={adding.open} />}
    >
      {isOffice ? (
        <Table
          label={t('projects')}
          rows={rows ?? []}
          columns={columns}
          sort={sort}
          onSort={setSort}
          currentId={currentId}
          onOpen={({ id }) => onOpen(id)}
          empty={empty}
        />
      ) : (
        <List
          rows={rows ?? []}
          empty={empty}
          renderRow={(row) => <ProjectRow row={row} subtitle={row.customerName} />}
        />
      )}
      {adding.shown && <ProjectDialog onSaved={onOpen} {...adding.shown} />}
    </Screen>
  );
}

function useFoundProjects(filter: (typeof FILTERS)[number], query: string): readonly Listed[] | undefined {
  const status = filter === 'open' ? { in: OPEN_STATUSES } : filter;
  const projects = useRows(project, { where: status === 'all' ? {} : { status } });
  const customerIds = useMemo(() => [...new Set(projects?.map(({ customerId }) => customerId))], [projects]);
  const customers = useRows(customer, { where: { id: { in: customerIds } } });
  const listed = useMemo(() => {
    const names = new Map(customers?.map(({ id, name }) => [id, name]));
    return projects && byRelevance(projects).map((row) => ({ ...row, customerName: names.get(row.customerId) ?? '' }));
  }, [projects, customers]);
  return useMemo(
    () => listed && search(listed, query, (row) => `${row.title} ${row.customerName} ${row.siteAddress}`),
    [listed, query],
  );
}

function useColumns() {
  const t = useTexts(texts);
  const format = useFormat();
  return useMemo((): Column<Listed>[] => {
    const column = (key: ColumnKey, title: string, look: Partial<Column<Listed>>) => ({
      key,
      title,
      cell: (row: Listed) => row[key],
      sortBy: (row: Listed) => row[key] || null,
      ...look,
    });
    const date = (key: 'startDate' | 'endDate') =>
      column(key, t(key), {
        width: 112,
        hideBelow: 900,
        numeric: true,
        cell: (row) => row[key] && format.date(row[key]),
      });
    return [
      column('title', t('project'), {
        cell: ({ id, title }) => (
          <WithUnsentMark rowId={id} text={title}>
            <UnreadMessages projectId={id} />
          </WithUnsentMark>
        ),
      }),
      column('customerName', t('customer'), { hideBelow: 560 }),
      column('siteAddress', t('siteAddress'), { hideBelow: 760 }),
      column('status', t('status'), {
        width: 108,
        hideBelow: 360,
        cell: ({ status }) => <ProjectStatus status={status} />,
        sortBy: ({ status }) => PROJECT_STATUSES.indexOf(status),
      }),
      date('startDate'),
      date('endDate'),
    ];
  }, [t, format]);
}
