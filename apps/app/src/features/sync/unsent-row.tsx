import { Button, ConfirmDialog, Inline, makeStyles, Stack, space, Text } from '@trades/ui';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import type { Description } from './describe';
import { texts } from './texts';

interface UnsentRowProps extends Pick<Description, 'title' | 'record'> {
  note?: string;
  children: ReactNode;
}

export function UnsentRow({ title, record, note, children }: UnsentRowProps) {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label={title} gap={3} style={styles.row}>
      <View style={styles.head}>
        <View style={styles.what}>
          <Text strong>{title}</Text>
          {record ? <Text selectable>{record}</Text> : null}
        </View>
        {note ? (
          <Text variant="small" color="secondary">
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </Stack>
  );
}

interface RemediesProps extends Pick<Description, 'href' | 'fixHref'> {
  /** Asked before discarding. */
  question: { title: string; text: string };
  onRetry(): unknown;
  onDiscard(): unknown;
}

export function Remedies({ href, fixHref, question, onRetry, onDiscard }: RemediesProps) {
  const t = useTexts(texts);
  const act = useAction();
  const { button } = useStyles();
  const [asking, setAsking] = useState(false);
  return (
    <Inline wrap>
      {fixHref ? <Button label={t('fix')} variant="primary" href={fixHref} style={button} /> : null}
      {href && !fixHref ? <Button label={t('open')} variant="primary" href={href} style={button} /> : null}
      <Button label={t('tryAgain')} onPress={() => act(onRetry, { done: t('queuedAgain') })} style={button} />
      <Button label={t('discard')} onPress={() => setAsking(true)} style={button} />
      {asking && (
        <ConfirmDialog
          {...question}
          confirmLabel={t('discard')}
          danger
          onConfirm={() => act(onDiscard)}
          onClose={() => setAsking(false)}
        />
      )}
    </Inline>
  );
}

const useStyles = makeStyles(({ color, isOffice }) => ({
  row: { paddingVertical: space(3), borderBottomWidth: 1, borderColor: color.line },
  head: isOffice ? { flexDirection: 'row', alignItems: 'baseline', gap: space(4) } : {},
  what: isOffice ? { flex: 1 } : {},
  button: { flexGrow: isOffice ? 0 : 1 },
}));
