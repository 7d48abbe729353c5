import type { Sources } from '@trades/domain/reports/content';
import { report } from '@trades/domain/reports/report';
import { WORDS } from '@trades/domain/reports/words';
import { Checkbox, Columns, Section, Stack, space, useTheme } from '@trades/ui';
import { DateField, DecimalField } from '../../platform/forms';
import type { Edits } from '../../platform/forms/edits';
import { SavedText } from '../../platform/forms/saved-text';
import { useBind, useTyped } from '../../platform/forms/use-edits';
import { useLanguage, useTexts } from '../../platform/language';
import { AddPhotos } from '../media/add-photos';
import { PhotoGrid } from '../media/photo-grid';
import { ItemFields } from './item-fields';
import { texts } from './texts';

/** An open report. Each field saves by itself. */
export function ReportFields({ sources, edits }: { sources: Sources; edits: Edits }) {
  const t = useTexts(texts);
  const words = WORDS[useLanguage().language];
  const { isOffice } = useTheme();
  const { report: row, photos } = sources;
  const bind = useBind(report, row, edits, useTyped(edits));
  return (
    <>
      <Stack gap={3}>
        <SavedText {...bind('text')} label={words.text} multiline style={{ minHeight: space(32) }} />
        {photos.length > 0 && <PhotoGrid photos={photos} captioned />}
        <Stack align={isOffice ? 'start' : undefined}>
          <AddPhotos projectId={row.projectId} reportId={row.id} />
        </Stack>
      </Stack>
      <Section title={words.items}>
        <ItemFields sources={sources} edits={edits} />
      </Section>
      <Section title={t('details')}>
        <Columns>
          <DateField {...bind('date')} label={words.date} />
          <DecimalField {...bind('hours')} label={words.hours} hint={t('hoursHint')} />
        </Columns>
        <Checkbox
          label={t('extraWork')}
          hint={t('extraWorkHint')}
          value={bind('extraWork').value}
          onChange={(extraWork) => edits.pick(row.id, { extraWork })}
        />
      </Section>
    </>
  );
}
