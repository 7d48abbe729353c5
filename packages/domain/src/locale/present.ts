/** Drops the parts that have nothing to say. */
export const present = <Part>(...parts: (Part | false | null | undefined | '')[]) => parts.filter(Boolean) as Part[];
