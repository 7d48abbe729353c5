import { refuse } from '@trades/kernel';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type * as Web from './view.web';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const viewFile: typeof Web.viewFile = async (find) => {
  const { uri, type } = await find();
  if (Platform.OS === 'ios') return shareAsync(uri);
  const intent = { data: new File(uri).contentUri, type, flags: FLAG_GRANT_READ_URI_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => refuse('media.noViewer'));
};
