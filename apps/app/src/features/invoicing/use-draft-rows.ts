import { company } from '@trades/domain/company/company';
import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { type Draft, readDraft } from '@trades/domain/invoicing/draft';
import { documentLine } from '@trades/domain/invoicing/line';
import { project } from '@trades/domain/projects/project';
import { type Entity, type Reader, Refusal, type Row, refuse } from '@trades/kernel';
import type { Query } from '@trades/sync/device';
import { useRead } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useActor } from '../../platform/session/device-context';

function readerOf(store: Store): Reader {
  const list = <E extends Entity>(entity: E, where: object): Promise<Row<E>[]> =>
    store.select(entity, { where } as Query<E>);
  const find: Reader['find'] = async (entity, id) => (await list(entity, { id }))[0];
  return { list, find, get: async (entity, id) => (await find(entity, id)) ?? refuse('record.missing') };
}

/** A document with the rows that it prints from, or `null` if one of them is not on the device. */
export function useDraftRows(id: string): Draft | null | undefined {
  const { companyId } = useActor();
  return useRead([document, documentLine, company, customer, project], ['draft', id], (store) =>
    readDraft(readerOf(store), companyId, id).catch((failure) => {
      if (failure instanceof Refusal) return null;
      throw failure;
    }),
  );
}
