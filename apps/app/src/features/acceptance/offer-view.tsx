import { type Offer, wordOffer } from '@trades/domain/acceptance/offer';
import type { Withdrawal } from '@trades/domain/acceptance/withdrawal';
import { Facts, makeStyles, Section, Stack, space, Text } from '@trades/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { useCompany } from '../../platform/session/device-context';

export const OfferView = memo(function OfferView({ offer }: { offer: Offer }) {
  const styles = useStyles();
  const { heading, facts, rows } = wordOffer(offer, useCompany());
  return (
    <Stack gap={4} role="document" aria-label={heading}>
      <Stack gap={1}>
        <Text variant="heading">{heading}</Text>
        {offer.title ? <Text>{offer.title}</Text> : null}
      </Stack>
      <Facts facts={facts} />
      <View style={styles.rows}>
        {rows.map(({ id, isHeading, cells }) => (
          <View key={id} style={styles.row}>
            <Text color="secondary" figures style={styles.position}>
              {cells.position}
            </Text>
            <View style={styles.item}>
              <Text strong={isHeading} style={styles.description}>
                {cells.description}
              </Text>
              {cells.quantity ? (
                <Text strong figures>
                  {cells.quantity}
                </Text>
              ) : null}
            </View>
          </View>
        ))}
      </View>
    </Stack>
  );
});

export function WithdrawalView({ withdrawal: { title, sections, form } }: { withdrawal: Withdrawal }) {
  const formText = [...form.paragraphs, form.blanks.map((blank) => `– ${blank}`).join('\n'), form.footnote];
  return (
    <Section title={title}>
      {[...sections, { heading: form.heading, paragraphs: formText }].map(({ heading, paragraphs }) => (
        <Stack key={heading} gap={2}>
          <Text strong>{heading}</Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Stack>
      ))}
    </Section>
  );
}

const useStyles = makeStyles(({ color, isOffice }) => ({
  rows: { borderTopWidth: 1, borderColor: color.line },
  row: {
    flexDirection: 'row',
    gap: space(2),
    paddingVertical: space(2),
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  position: { minWidth: space(6) },
  item: { flex: 1, flexDirection: isOffice ? 'row' : 'column', columnGap: space(4) },
  description: isOffice ? { flex: 1 } : {},
}));
