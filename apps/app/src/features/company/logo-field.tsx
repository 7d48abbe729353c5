import { uploadLogo } from '@trades/domain/company/api';
import { refuse } from '@trades/kernel';
import { Button, Inline, makeStyles, Stack, space, Text, ThemeProvider } from '@trades/ui';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image, View } from 'react-native';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

export interface PickedLogo {
  uri: string;
  base64: string;
}

interface LogoFieldProps {
  /** There is a logo, even if it cannot be shown just now. */
  present: boolean;
  uri?: string;
  onPick(logo: PickedLogo): unknown;
  onRemove(): unknown;
}

export function LogoField({ present, uri, onPick, onRemove }: LogoFieldProps) {
  const t = useTexts(texts);
  const act = useAction();

  async function pick() {
    const picture = (await launchImageLibraryAsync({ mediaTypes: 'images', base64: true })).assets?.[0];
    if (!picture) return;
    const base64 = picture.base64 || refuse('logo.unreadable');
    if (!uploadLogo.body.safeParse({ base64 }).success) refuse('logo.tooLarge');
    await onPick({ uri: picture.uri, base64 });
  }

  return (
    <Stack gap={2} align="start">
      {uri ? (
        <ThemeProvider scheme="light">
          <OnPaper uri={uri} />
        </ThemeProvider>
      ) : null}
      <Inline wrap>
        <Button label={t(present ? 'replaceLogo' : 'chooseLogo')} onPress={() => void act(pick)} />
        {present && <Button label={t('removeLogo')} variant="quiet" onPress={onRemove} />}
      </Inline>
      <Text variant="small" color="secondary">
        {t('logoHint')}
      </Text>
    </Stack>
  );
}

function OnPaper({ uri }: { uri: string }) {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <Image source={{ uri }} aria-label={useTexts(texts)('logo')} resizeMode="contain" style={styles.logo} />
    </View>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  paper: {
    padding: space(3),
    borderWidth: 1,
    borderColor: color.line,
    borderRadius: size.radius,
    backgroundColor: color.surface,
  },
  logo: { width: space(40), height: space(20) },
}));
