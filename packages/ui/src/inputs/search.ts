const fold = (text: string) => text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ß', 'ss');

/** The rows whose text holds every word of the query, whatever its case and accents. */
export function search<Row>(rows: readonly Row[], query: string, textOf: (row: Row) => string): readonly Row[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter((row) => {
    const text = fold(textOf(row));
    return words.every((word) => text.includes(word));
  });
}

/** Lower is closer: the text is the query, starts with it, or only holds it. */
export function distance(text: string, query: string): number {
  const [whole, start] = [fold(text), fold(query.trim())];
  return Number(whole !== start) + Number(!whole.startsWith(start));
}
