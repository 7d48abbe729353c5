import { isAdmin } from '@trades/kernel';
import { useLocalSearchParams } from 'expo-router';
import { useActor } from '../../platform/session/device-context';
import { useUserNames } from '../team/names';

export interface Person {
  id: string;
  name: string;
}

/** Whose page this is. For a worker always their own, and for the office nobody's unless the path names someone. */
export function usePerson(): Person | undefined {
  const actor = useActor();
  const names = useUserNames();
  const named = useLocalSearchParams<{ id?: string }>().id;
  const id = isAdmin(actor) ? named : actor.userId;
  return id ? { id, name: names.get(id) ?? '' } : undefined;
}
