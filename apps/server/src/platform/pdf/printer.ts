import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { type Fonts, openFonts } from './fonts';
import { LOGO_BOX } from './letterhead';
import type { Paper } from './paper';
import { renderPdf } from './render';

const LOGO_DOTS_PER_POINT = 300 / 72;
const CACHED_LOGO_BYTES_MAX = 16 * 1024 * 1024;

// PDFKit copies an opaque PNG as it is, but decodes one with transparency for every document.
const forPrint = (logo: Buffer) =>
  sharp(logo)
    .resize(Math.ceil(LOGO_BOX.width * LOGO_DOTS_PER_POINT), Math.ceil(LOGO_BOX.height * LOGO_DOTS_PER_POINT), {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();

/** `readLogo` is asked only for a logo that is not at hand. */
export type Printer = (paper: Paper, readLogo: (hash: string) => Promise<Buffer>, now: string) => Promise<Buffer>;

/** Keeps the parsed fonts and the prepared logos from one document to the next. */
export function createPrinter(): Printer {
  let fonts: Promise<Fonts> | undefined;
  const logos = new LRUCache<string, Buffer, Parameters<Printer>[1]>({
    maxSize: CACHED_LOGO_BYTES_MAX,
    sizeCalculation: (logo) => logo.length,
    fetchMethod: (hash, _stale, { context: readLogo }) => readLogo(hash).then(forPrint),
  });
  return async (paper, readLogo, now) => {
    const logo = paper.logoHash ? await logos.fetch(paper.logoHash, { context: readLogo }) : undefined;
    fonts ??= openFonts();
    return renderPdf(paper, await fonts, logo, now);
  };
}
