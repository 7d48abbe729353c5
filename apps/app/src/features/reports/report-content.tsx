import { WORDS as DOCUMENT_WORDS } from '@trades/domain/invoicing/words';
import { unitLabel } from '@trades/domain/measurements/units';
import type { Content } from '@trades/domain/reports/content';
import { partOf, type Report } from '@trades/domain/reports/report';
import { WORDS } from '@trades/domain/reports/words';
import type { Signature } from '@trades/domain/signatures/signature';
import { Divider, Facts, Inline, Notice, Section, Stack, Text } from '@trades/ui';
import { Fragment } from 'react';
import { useFormat, useLanguage, useTexts } from '../../platform/language';
import { PhotoGrid } from '../media/photo-grid';
import { SignatureView } from '../signatures/signature-view';
import { texts } from './texts';

interface ReportContentProps {
  row: Report;
  content: Content;
  signatures?: Signature[];
}

/** Nothing is shortened here, since this is what the customer signs. */
export function ReportContent({ row, content, signatures = [] }: ReportContentProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const { language } = useLanguage();
  const words = { ...DOCUMENT_WORDS[language], ...WORDS[language] };
  const { text, items, photos, hours } = content;
  return (
    <>
      {content.extraWork && <Notice title={t('extraWork')} text={words.extraWorkNote} />}
      <Facts
        facts={[
          { label: words.customer, value: content.customerName },
          { label: words.project, value: `${content.projectTitle}\n${content.siteAddress}`.trim() },
          { label: words.date, value: format.date(content.date) },
          { label: words.author, value: content.authorName },
          { label: words.hours, value: hours && format.quantity(hours), strong: true },
        ]}
      />
      {text !== '' && (
        <Section title={words.text}>
          <Text selectable>{text}</Text>
        </Section>
      )}
      {items.length > 0 && (
        <Section title={words.items}>
          <Stack gap={3}>
            {items.map(({ id, description, quantity, unit }, index) => (
              <Fragment key={id}>
                {index > 0 && <Divider />}
                <Inline align="start" gap={4}>
                  <Stack grow>
                    <Text selectable>{description}</Text>
                  </Stack>
                  {quantity && (
                    <Text figures strong>{`${format.quantity(quantity)} ${unitLabel(unit, language)}`}</Text>
                  )}
                </Inline>
              </Fragment>
            ))}
          </Stack>
        </Section>
      )}
      {photos.length > 0 && (
        <Section title={words.photos}>
          <PhotoGrid photos={photos.map((each) => ({ ...partOf(row), ...each }))} captioned readOnly />
        </Section>
      )}
      {signatures.length > 0 && (
        <Section title={words.signature}>
          <Text>{words.statement}</Text>
          {signatures.map((each) => (
            <SignatureView key={each.id} row={each} />
          ))}
        </Section>
      )}
    </>
  );
}
