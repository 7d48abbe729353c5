import { Image, type ImageStyle } from 'react-native';
import { useCompany } from '../../../platform/session/device-context';
import { useLogoLink } from '../../company/use-logo-link';

/** Left out when offline, or once the company has another logo. The PDF always has the right one. */
export function Logo({ hash, style }: { hash: string; style: ImageStyle }) {
  const { logoHash } = useCompany();
  const uri = useLogoLink().data;
  return uri && hash === logoHash ? <Image aria-hidden source={{ uri }} resizeMode="contain" style={style} /> : null;
}
