const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1, PageDown: 10, PageUp: -10 };

/** The row that a key moves to, if it is a key that moves. */
export function stepIndex(key: string, index: number, count: number): number | undefined {
  const step = STEPS[key];
  return step && count > 0 ? Math.max(0, Math.min(index + step, count - 1)) : undefined;
}
