import sharp from 'sharp';

/** Noise, so that no two are alike. */
export const picture = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 20 } } });

/** As a phone that is held upright stores it: on its side, with a position. */
export const sidewaysWithGps = (image) =>
  image
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 56/1 1500/100' } });
