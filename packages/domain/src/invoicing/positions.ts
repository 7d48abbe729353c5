/** Counts 1, 2, 3, and under a heading 4.1, 4.2. A text has no position, and a given one is kept. */
export function withPositions<Line extends { kind: string; position: string }>(lines: readonly Line[]): Line[] {
  let outer = 0;
  let inner: number | undefined;
  function next(kind: string): string {
    if (kind === 'text') return '';
    if (kind !== 'heading' && inner !== undefined) return `${outer}.${++inner}`;
    if (kind === 'heading') inner = 0;
    return String(++outer);
  }
  return lines.map((line) => {
    const counted = next(line.kind);
    return { ...line, position: line.position || counted };
  });
}
