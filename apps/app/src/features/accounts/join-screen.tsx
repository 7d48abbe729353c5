import { useLocalSearchParams } from 'expo-router';
import { useTexts } from '../../platform/language';
import { OWN_SERVER } from '../../platform/server/own-server';
import { DeadLink } from './entrance';
import { Invitation } from './invitation';
import { readServerAddress } from './links';
import { texts } from './texts';
import { useLinkToken } from './use-link-token';

export function JoinScreen() {
  const t = useTexts(texts);
  const { server: named = '', token: ofAppLink = '' } = useLocalSearchParams();
  const token = useLinkToken() ?? String(ofAppLink);
  // A page talks only to the server that it came from, whatever its link says.
  const server = OWN_SERVER ?? readServerAddress(String(named))?.server;
  return server && token ? <Invitation server={server} token={token} /> : <DeadLink advice={t('joinLinkAdvice')} />;
}
