import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** A path in the server's package, whether this code runs from source or from the bundle. */
export const packagePath = (path: string): string =>
  join(dirname(createRequire(import.meta.url).resolve('#package')), path);
