declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';
  export default function encodeQuery(query: SerializedQuery, count?: boolean): [sql: string, parameters: unknown[]];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';
  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}
