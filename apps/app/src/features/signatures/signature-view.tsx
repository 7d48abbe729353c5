import { PAD, type Signature, signature } from '@trades/domain/signatures/signature';
import { Inline, makeStyles, Stack, space, Text, ThemeProvider } from '@trades/ui';
import { Image, StyleSheet, View } from 'react-native';
import { useFile } from '../../platform/files/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { UnsentMark } from '../shell/unsent-mark';
import { texts } from './texts';

export function SignatureView({ row }: { row: Signature }) {
  const t = useTexts(texts);
  const format = useFormat();
  return (
    <Stack gap={1}>
      <ThemeProvider scheme="light">
        <Ink row={row} />
      </ThemeProvider>
      <Inline>
        <Text strong>{row.signerName}</Text>
        <UnsentMark rowId={row.id} />
      </Inline>
      <Text variant="small" color="secondary">
        {t(row.purpose)} · {format.dateTime(row.signedAt)}
      </Text>
    </Stack>
  );
}

function Ink({ row }: { row: Signature }) {
  const t = useTexts(texts);
  const { status, uri } = useFile(signature, row, 'image');
  return (
    <View style={useStyles().paper}>
      {status === 'ready' ? (
        <Image
          accessible
          aria-label={t('imageOf', { name: row.signerName })}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        status !== 'loading' && (
          <Text variant="small" color="secondary" align="center">
            {t(status)}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  paper: {
    justifyContent: 'center',
    width: space(70),
    maxWidth: '100%',
    aspectRatio: PAD.width / PAD.height,
    padding: space(3),
    borderWidth: 1,
    borderColor: color.line,
    borderRadius: size.radius,
    backgroundColor: color.surface,
  },
}));
