import type { Language } from '@trades/domain/company/contact';
import type { Formats } from '@trades/domain/locale/format';
import type { Changes, Command, Entity, Row } from '@trades/kernel';
import type { Operation } from '@trades/sync/protocol';
import type { Texts } from '../../platform/language/texts';

/** How the sync list speaks of one entity. Each feature keeps its topics in its `sync-topics.ts`. */
export interface Topic<E extends Entity = Entity> {
  entity: E;
  /** The commands whose input has the `id` of such a row. */
  commands?: Command[];
  /**
   * A title under `create`, `patch`, `delete` and each command's name; a label under `field.<name>`;
   * and a word under `<name>.<value>` for each choice. A field without a label is not shown.
   */
  texts: Pick<Texts, 'sentences'>;
  /** The fields that tell a person which record this is. A reference stands for the name of its record. */
  namedBy: (keyof Row<E> & string)[];
  /** The decimals that show their cents. */
  money?: (keyof Row<E> & string)[];
  /** Where those commands hold the row, if not at the top of their input. */
  nestedIn?: string;
  /** The parts of their input that list rows of another entity. */
  lists?: Record<string, Entity>;
  /** Spells an item of a list that holds neither rows nor choices. */
  spellItem?(item: unknown, language: Language, format: Formats): string;
  /** The fields that are left without a label on purpose. */
  unspoken?: string[];
  /** The record's page, if it has one of its own. */
  href?(row: Partial<Row<E>>): string;
  /** The form that takes this operation through `useFix`, if there is one. The list adds `fix=<id>`. */
  fixHref?(row: Partial<Row<E>>, verb: string, typed: Changes): string | undefined | false;
}

export const topic = <E extends Entity>(definition: Topic<E>) => definition as unknown as Topic;

/** `create`, `patch`, `delete`, or a command's name. */
export const verbOf = (operation: Operation): string =>
  operation.kind === 'command' ? operation.name : operation.kind;
