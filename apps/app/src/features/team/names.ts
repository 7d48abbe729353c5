import { user } from '@trades/domain/team/user';
import { useMemo } from 'react';
import { useRows } from '../../platform/database/hooks';

/** Deactivated people are included, since their work stays. */
export function useUserNames(): Map<string, string> {
  const users = useRows(user);
  return useMemo(() => new Map(users?.map(({ id, name }) => [id, name])), [users]);
}

/** The active members by name. `keepId` stays on offer even if that person was deactivated. */
export function useMemberOptions(keepId?: string | null): { value: string; label: string }[] {
  const users = useRows(user);
  return useMemo(
    () =>
      (users ?? [])
        .filter(({ id, active }) => active || id === keepId)
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort((a, b) => a.label.localeCompare(b.label)),
    [users, keepId],
  );
}
