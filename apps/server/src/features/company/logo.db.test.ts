import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { removeLogo, uploadLogo } from '@trades/domain/company/api';
import { linkFile } from '@trades/domain/files/api';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { skipMinutes, startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm } from '../../../../../tests/support/server-builders';

const server = await startTestServer();
afterAll(server.close);
const admin = await setUpFirm(server);

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'navy' } });
const upload = async (bytes) => admin.call(uploadLogo, { base64: (await bytes).toString('base64') });
const linkFor = (who, field = 'logoHash') => who.call(linkFile, { entity: 'companies', id: admin.companyId, field });

test.each(['jpeg', 'png', 'webp'])(
  'a %s taken sideways becomes a small upright PNG without metadata',
  async (format) => {
    await upload(picture(600, 3000).withMetadata({ orientation: 6 }).toFormat(format).toBuffer());
    const response = await fetch(server.address + (await linkFor(admin)).path);
    expect(response.headers.get('content-type')).toBe('image/png');
    const logo = await sharp(await response.arrayBuffer()).metadata();
    expect([logo.format, logo.width, logo.height, logo.exif]).toEqual(['png', 1000, 200, undefined]);
  },
);

test('other formats, a broken file and too many pixels are refused', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const cut = (await picture(900, 900).png().toBuffer()).subarray(0, 200);
  for (const bytes of [svg, cut, picture(9, 9).gif().toBuffer()])
    await expect(upload(bytes)).rejects.toThrow('logo.unreadable');
  await expect(upload(picture(8000, 6400).png().toBuffer())).rejects.toThrow('logo.tooLarge');
});

test('a link goes only to those who see the record, for a field that holds a file, and for ten minutes', async () => {
  await upload(picture(9, 9).png().toBuffer());
  await expect(linkFor(await setUpFirm(server))).rejects.toMatchObject({ status: 404 });
  await expect(linkFor(admin, 'name')).rejects.toMatchObject({ status: 404 });
  const { path } = await linkFor(await addWorker(server, admin));
  expect((await fetch(server.address + path)).status).toBe(200);
  expect((await fetch(server.address + path.slice(0, -4))).status).toBe(403);
  skipMinutes(11);
  expect((await fetch(server.address + path)).status).toBe(403);
});

test('a removed logo has no link, but its file stays for the documents that show it', async () => {
  const { logoHash } = await upload(picture(20, 9).png().toBuffer());
  await admin.call(removeLogo);
  await expect(linkFor(admin)).rejects.toMatchObject({ status: 404 });
  expect(existsSync(join(server.settings.dataDir, 'company', admin.companyId, logoHash.slice(0, 2), logoHash))).toBe(
    true,
  );
});
