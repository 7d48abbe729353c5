import type { Language } from '@trades/domain/company/contact';
import { SIGNATURE } from '@trades/domain/media/kinds';
import { checkDrawn, PAD, type Signature, type Signing, signing } from '@trades/domain/signatures/signature';
import {
  Button,
  FullScreen,
  InkCanvas,
  type InkCanvasHandle,
  Inline,
  makeStyles,
  Notice,
  Scroller,
  Stack,
  type Stroke,
  space,
  Text,
  ThemeProvider,
  useTheme,
} from '@trades/ui';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormText, useForm } from '../../platform/forms';
import { useExplain, useTexts } from '../../platform/language';
import { useOpenDevice } from '../../platform/session/device-context';
import { InLanguage } from '../shell/interface-provider';
import { texts } from './texts';

const LOW_HEIGHT = 500;

const schema = signing.pick({ signerName: true });

interface SignaturePadProps<Content> {
  purpose: Signature['purpose'];
  /** The signer's. */
  language: Language;
  /** What is signed. It is held as it was on opening, whatever sync brings meanwhile. */
  content: Content;
  children(shown: Content): ReactNode;
  /** What the signer declares. */
  statement: string;
  signLabel?: string;
  /** The pad closes once this has ended. If it throws, the strokes stay. */
  onSign(signing: Signing, shown: Content): Promise<unknown>;
  onClose(): void;
}

/** The signer reads and gives their name, and then has the whole screen to sign on. */
export function SignaturePad<Content>(props: SignaturePadProps<Content>) {
  return (
    <InLanguage language={props.language}>
      <Pad {...props} />
    </InLanguage>
  );
}

function Pad<Content>(props: SignaturePadProps<Content>) {
  const { purpose, content, children, statement, signLabel, onSign, onClose } = props;
  const t = useTexts(texts);
  const styles = useStyles();
  const explain = useExplain();
  const { device, files } = useOpenDevice();
  const { width, height } = useWindowDimensions();
  const isCramped = !useTheme().isOffice && height > width;
  const canvas = useRef<InkCanvasHandle>(null);
  const [shown] = useState(content);
  const [signerName, setSignerName] = useState('');
  const [reading, setReading] = useState(true);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [failure, setFailure] = useState<string>();
  const isLow = height < LOW_HEIGHT && width > height && !reading;
  const form = useForm({
    schema,
    values: { signerName },
    draft: false,
    onSubmit(values) {
      setSignerName(values.signerName);
      setReading(false);
    },
  });

  async function sign() {
    checkDrawn(strokes);
    const image = await files.add(SIGNATURE, { base64: (await canvas.current?.toPng()) ?? '', type: 'image/png' });
    await onSign({ signatureId: device.newId(), signerName, image }, shown);
    onClose();
  }

  function addStroke(stroke: Stroke) {
    setFailure(undefined);
    setStrokes((all) => [...all, stroke]);
  }

  const buttons = reading ? (
    <Button label={t('proceed')} variant="primary" onPress={form.submit} style={styles.grow} />
  ) : (
    <>
      <Button label={t('readAgain')} icon="chevronLeft" iconOnly variant="secondary" onPress={() => setReading(true)} />
      <Button label={t('clear')} onPress={() => setStrokes([])} />
      <Button
        label={signLabel ?? t('sign')}
        variant="primary"
        onPress={() => sign().catch((error) => setFailure(explain(error)))}
        style={styles.grow}
      />
    </>
  );
  // A phone on its side needs all its height for the sheet.
  const frame = isLow
    ? { actions: <Inline>{buttons}</Inline> }
    : { footer: <Inline style={styles.column}>{buttons}</Inline> };
  return (
    <FullScreen title={t(purpose)} {...frame} onClose={onClose}>
      {reading ? (
        <Scroller style={styles.page}>
          <Stack gap={6} style={styles.column}>
            {children(shown)}
            <Text strong>{statement}</Text>
            <FormText form={form} name="signerName" label={t('signerName')} autoCapitalize="words" autoComplete="off" />
          </Stack>
        </Scroller>
      ) : (
        <Stack gap={2} grow style={styles.desk}>
          {!isLow && <Text align="center">{statement}</Text>}
          <InkCanvas ref={canvas} label={t('pad')} {...PAD} ink="black" strokes={strokes} onStroke={addStroke}>
            <ThemeProvider scheme="light">
              <Sheet signerName={signerName} />
            </ThemeProvider>
          </InkCanvas>
          {isCramped && (
            <Text variant="small" color="secondary" align="center">
              {t('turn')}
            </Text>
          )}
          {/* It floats, so that the sheet does not move under the pen. */}
          <View style={styles.failure}>{failure ? <Notice tone="problem" text={failure} /> : null}</View>
        </Stack>
      )}
    </FullScreen>
  );
}

function Sheet({ signerName }: { signerName: string }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.sheet]}>
      <View style={styles.line}>
        <Text variant="small" color="secondary" numberOfLines={1} style={styles.name}>
          {signerName}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  grow: { flexGrow: 1, flexShrink: 1 },
  page: { padding: size.gutter },
  column: { alignSelf: 'center', width: '100%', maxWidth: space(180) },
  desk: { paddingHorizontal: space(2), paddingBottom: space(2) },
  failure: { position: 'absolute', top: 0, left: size.gutter, right: size.gutter, pointerEvents: 'none' },
  sheet: { borderWidth: 1, borderColor: color.edge, borderRadius: size.radius, backgroundColor: color.surface },
  line: { position: 'absolute', top: '78%', left: '6%', right: '6%', borderTopWidth: 1, borderColor: color.edge },
  name: { paddingTop: space(1), userSelect: 'none' },
}));
