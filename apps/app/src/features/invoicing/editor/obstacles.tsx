import { document } from '@trades/domain/invoicing/document';
import type { Draft } from '@trades/domain/invoicing/draft';
import { gapsIn, gapText } from '@trades/domain/invoicing/gaps';
import { documentLine } from '@trades/domain/invoicing/line';
import { present } from '@trades/domain/locale/present';
import { Button, Icon, Inline, Section, Stack, Text } from '@trades/ui';
import { useState } from 'react';
import { useEditError } from '../../../platform/forms/use-edits';
import { useLanguage, useTexts } from '../../../platform/language';
import { tabOf } from '../../company/tabs';
import { CustomerDialog } from '../../customers/customer-dialog';
import { listKindOf } from '../paths';
import { texts as sharedTexts } from '../texts';
import { texts } from './texts';
import type { Editing, Spot } from './use-editing';

const SHOWN_MAX = 12;

interface Obstacle extends Spot {
  text: string;
}

/** What keeps `draft` from being issued: input that could not be saved, and the gaps of what was. */
export function useObstacles(draft: Draft, { typed, snapshot }: Editing): Obstacle[] {
  const t = useTexts(texts);
  const { language } = useLanguage();
  const errorOf = useEditError();
  const positions = new Map(snapshot.lines.map(({ id, position }) => [id, position]));
  const labels: Record<string, string> = {
    title: useTexts(sharedTexts)('title'),
    intro: t('intro'),
    notes: t('notes'),
    supplyFrom: t('supplyFrom'),
    supplyTo: t('supplyTo'),
    termDays: t(`term.${listKindOf(snapshot.kind)}`),
  };

  const invalid = typed.flatMap((edit) => {
    const entity = edit.rowId === draft.document.id ? document : positions.has(edit.rowId) && documentLine;
    const text = entity && errorOf(entity, edit);
    return text ? [{ rowId: edit.rowId, field: edit.field, text: present(labels[edit.field], text).join(': ') }] : [];
  });
  const missing = gapsIn(draft, { byMail: false })
    .map(({ code, line }) => {
      const [record, field] = code.split('.') as ['company' | 'customer' | 'document', string];
      return { rowId: line?.id ?? draft[record].id, field, text: gapText(code, language) };
    })
    .filter((gap) => !invalid.some(({ rowId, field }) => rowId === gap.rowId && field === gap.field));

  return [...invalid, ...missing].map((obstacle) => {
    const position = positions.get(obstacle.rowId);
    return position ? { ...obstacle, text: `${t('line', { position })}: ${obstacle.text}` } : obstacle;
  });
}

interface ObstaclesProps {
  obstacles: Obstacle[];
  editing: Editing;
  /** Closes the dialog that this stands in. */
  onLeave(): void;
}

export function Obstacles({ obstacles, editing: { draft, actions }, onLeave }: ObstaclesProps) {
  const t = useTexts(texts);
  const [editsCustomer, setEditsCustomer] = useState(false);

  function goTo({ rowId, field }: Spot) {
    const [first] = draft.lines;
    onLeave();
    // The closing dialog first hands the focus back to its opener.
    requestAnimationFrame(() => {
      if (field !== 'lines') actions.goTo({ rowId, field });
      else if (first) actions.goTo({ rowId: first.id, field: 'description' });
      else actions.add();
    });
  }

  function remedyFor(obstacle: Obstacle) {
    if (obstacle.rowId === draft.company.id)
      return { label: t('editCompany'), href: `/company?tab=${tabOf(obstacle.field)}`, onPress: onLeave };
    if (obstacle.rowId === draft.customer.id)
      return { label: t('editCustomer'), onPress: () => setEditsCustomer(true) };
    return { label: t('fix'), onPress: () => goTo(obstacle) };
  }

  return (
    <Section title={t('gaps')}>
      <Stack role="list" gap={1}>
        {obstacles.slice(0, SHOWN_MAX).map((obstacle) => (
          <Inline role="listitem" key={obstacle.rowId + obstacle.field}>
            <Icon name="alert" color="problem" />
            <Stack grow>
              <Text>{obstacle.text}</Text>
            </Stack>
            <Button variant="quiet" {...remedyFor(obstacle)} />
          </Inline>
        ))}
      </Stack>
      {obstacles.length > SHOWN_MAX && (
        <Text color="secondary">{t('moreGaps', { count: obstacles.length - SHOWN_MAX })}</Text>
      )}
      {editsCustomer && <CustomerDialog customer={draft.customer} onClose={() => setEditsCustomer(false)} />}
    </Section>
  );
}
