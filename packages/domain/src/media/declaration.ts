import { refuse } from '@trades/kernel';
import { model } from '../model';
import type { RecordFile } from './api';

export function declarationOf(file: RecordFile) {
  const entity = model.entities.find(({ name }) => name === file.entity);
  const kind = entity?.fields[file.field]?.file;
  return entity && kind ? { entity, kind } : refuse('input.invalid', { fields: ['entity', 'field'] });
}
