import { type User, user } from '@trades/domain/team/user';
import { groupShifts } from '@trades/domain/time/group';
import { workedMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import type { Warnings } from '@trades/domain/time/warnings';
import type { ReactNode } from 'react';
import { useRows } from '../../../platform/database/hooks';

/** A person with the sum of their entries, or one `entry` below that person. */
export interface Line {
  id: string;
  person: User;
  entry?: TimeEntry;
  entries: TimeEntry[];
  minutes: number;
}

/** What the office's table and the phone's list are both given. */
export interface LinesProps {
  lines: Line[];
  warnings: Warnings;
  empty: ReactNode;
  onOpen(entryId: string): void;
  onReject(entries: TimeEntry[]): void;
}

export function useLines(entries: TimeEntry[]): Line[] {
  const people = [...(useRows(user) ?? [])].sort((a, b) => a.name.localeCompare(b.name));
  const groups = new Map(groupShifts(entries, ({ userId }) => userId).map((group) => [group.id, group]));
  return people.flatMap((person) => {
    const group = groups.get(person.id);
    const lineOf = (entry: TimeEntry) => ({
      id: entry.id,
      person,
      entry,
      entries: [entry],
      minutes: workedMinutes(entry),
    });
    return group ? [{ ...group, person }, ...group.entries.map(lineOf)] : [];
  });
}
