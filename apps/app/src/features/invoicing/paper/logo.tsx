import { useEffect, useState } from 'react';
import { Image, type ImageStyle } from 'react-native';
import { useCompany } from '../../../platform/session/device-context';
import { useLogoLink } from '../../company/use-logo-link';

/** Left out when offline, or once the company has another logo. The PDF always has the right one. */
export function Logo({ hash, style }: { hash: string; style: ImageStyle }) {
  const { logoHash } = useCompany();
  const uri = useLogoLink().data;
  const [aspectRatio, setAspectRatio] = useState<number>();
  useEffect(() => {
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        () => setAspectRatio(undefined),
      );
  }, [uri]);
  if (!aspectRatio || hash !== logoHash) return null;
  return <Image aria-hidden source={{ uri }} resizeMode="contain" style={[style, { aspectRatio }]} />;
}
