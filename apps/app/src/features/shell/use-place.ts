import { document } from '@trades/domain/invoicing/document';
import { usePathname } from 'expo-router';
import { useRow } from '../../platform/database/hooks';
import { listPath } from '../invoicing/paths';

const PROJECT_FOLDERS = ['acceptances', 'measurements', 'reports'];

/** The open path or, for a record whose path lies under no list, the path of its list. */
export function usePlace(): string {
  const path = usePathname();
  const [, folder = '', id] = path.split('/');
  const open = useRow(document, folder === 'documents' ? id : null);
  if (open) return listPath(open.kind);
  return PROJECT_FOLDERS.includes(folder) ? '/projects' : path;
}
