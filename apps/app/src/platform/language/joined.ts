/** The parts that are there, on one line. */
export const joined = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');
