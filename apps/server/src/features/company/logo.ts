import { LOGO_BYTES_MAX, removeLogo, uploadLogo } from '@trades/domain/company/api';
import { company } from '@trades/domain/company/company';
import { refuse } from '@trades/kernel';
import sharp from 'sharp';
import type { Services } from '../../platform/feature';
import type { Http } from '../../platform/http/routes';

const PIXELS_MAX = 50_000_000;
// 85 by 42 mm at 300 dpi. Each PDF carries a copy, so it is no larger than a letterhead needs.
const BOX = { width: 1000, height: 500 };

// Checked first, so that none of sharp's other readers, such as that for SVG, ever sees an upload.
const PNG_JPEG_OR_WEBP = /^(89504e470d0a1a0a|ffd8ff|52494646.{8}57454250)/;

/** An upright 8-bit PNG without metadata. */
async function toLogo(bytes: Buffer): Promise<Buffer> {
  const unreadable = () => refuse('logo.unreadable');
  if (!PNG_JPEG_OR_WEBP.test(bytes.toString('hex', 0, 12))) unreadable();
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > PIXELS_MAX) refuse('logo.tooLarge');
  return image
    .resize({ ...BOX, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(unreadable);
}

export function logoRoutes({ serve }: Http, { sync, files }: Services): void {
  // The earlier file stays, since the snapshots of issued documents name it.
  const store = (companyId: string, logoHash: string | null) =>
    sync.write(companyId, ({ tx }) => tx.update(company, companyId, { logoHash }));

  serve(
    uploadLogo,
    async ({ body, caller: { companyId } }) => {
      const logoHash = await files.put(companyId, await toLogo(Buffer.from(body.base64, 'base64')));
      await store(companyId, logoHash);
      return { logoHash };
    },
    { bodyBytesMax: LOGO_BYTES_MAX * 1.5 },
  );

  serve(removeLogo, async ({ caller }) => {
    await store(caller.companyId, null);
    return {};
  });
}
