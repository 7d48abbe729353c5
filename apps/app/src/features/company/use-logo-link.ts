import { useQuery } from '@tanstack/react-query';
import { company } from '@trades/domain/company/company';
import { linkFile } from '@trades/domain/files/api';
import { useClient, useCompany } from '../../platform/session/device-context';

/** Asks the server for the address of the present logo. */
export function useLogoLink() {
  const client = useClient();
  const { id, logoHash } = useCompany();
  return useQuery({
    queryKey: ['logo', logoHash],
    queryFn: () => client.link(linkFile, { entity: company.name, id, field: 'logoHash' }),
    enabled: logoHash !== null,
    // The link is short-lived.
    gcTime: 0,
  });
}
