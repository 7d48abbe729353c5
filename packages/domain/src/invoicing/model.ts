import type { Model } from '@trades/kernel';
import { document } from './document';
import { documentLine } from './line';

export const invoicing: Model = {
  entities: [document, documentLine],
  commands: [],
};
