export type RefusalDetails = Record<string, string | number | string[]>;

/** A named business error. `reason` is also the key of its text in each language. */
export class Refusal extends Error {
  constructor(
    readonly reason: string,
    readonly details: RefusalDetails = {},
  ) {
    super(reason);
    this.name = 'Refusal';
  }
}

export function refuse(reason: string, details?: RefusalDetails): never {
  throw new Refusal(reason, details);
}
