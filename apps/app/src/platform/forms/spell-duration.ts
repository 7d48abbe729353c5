/** Minutes from hours, typed as `8`, `7:30`, `7,5` or `-12:15`. */
export function readDuration(text: string): number | undefined {
  const [, sign, hours, minutes = '0', fraction = '0'] =
    /^([+−-]?)\s*(\d{1,4})(?::([0-5]\d)|[.,](\d\d?))?\s*h?$/.exec(text.trim()) ?? [];
  if (!hours) return undefined;
  const size = Math.round(Number(`${hours}.${fraction}`) * 60) + Number(minutes);
  return sign === '' || sign === '+' ? size : 0 - size;
}
