import type { Customer } from '@trades/domain/customers/customer';
import { byRelevance, project } from '@trades/domain/projects/project';
import { Button, Section } from '@trades/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { useRows } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { SomeRows } from '../shell/some-rows';
import { ProjectDialog } from './project-dialog';
import { ProjectRow } from './project-row';
import { texts } from './texts';

export function CustomerProjects({ customer }: { customer: Customer }) {
  const t = useTexts(texts);
  const [adding, setAdding] = useState(false);
  const projects = useRows(project, { where: { customerId: customer.id } });
  const add = !customer.archived && <Button label={t('new')} icon="add" onPress={() => setAdding(true)} />;
  return (
    <Section title={t('projects')} action={add} flush>
      <SomeRows rows={projects && byRelevance(projects)} none={t('none')}>
        {(row) => <ProjectRow row={row} subtitle={row.siteAddress} />}
      </SomeRows>
      {adding && (
        <ProjectDialog
          customer={customer}
          onSaved={(id) => router.push(`/projects/${id}`)}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
