export interface Reading {
  /** Spelled as `field.decimal` wants it. The field still checks its own places and range. */
  value: string;
  /** The mark could group or divide, as in `1.234`. The locale decided, so show the reading. */
  ambiguous: boolean;
}

const DECORATION = /^(?:[€$£¥₺₽₴₹]|[A-Z]{3})|(?:[€$£¥₺₽₴₹%]|[A-Z]{3})$/g;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;

/** Reads a number as people type or paste it, with either decimal mark. Gives nothing for any other text. */
export function readNumber(typed: string, locale: string): Reading | undefined {
  const text = typed.replace(/\s+/g, ' ').replace(/[−–]/g, '-').replace(/’/g, "'").trim();
  const [, before = '', rest = ''] = /^([+-]?) ?(.*)$/.exec(text) ?? [];
  // The sign may also follow the currency, and German prices end in ",-" for no cents.
  const [, after = '', body] = /^([+-]?)([\d.,' ]+?)(?:[.,]--?)?$/.exec(rest.replace(DECORATION, '').trim()) ?? [];
  if (!body || !/\d/.test(body) || (before && after)) return undefined;

  const ambiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(body);
  const isWhole = ambiguous ? !body.includes(decimalMark(locale)) : GROUPED.test(body);
  const [, whole = body, mark = '', fraction = ''] = (!isWhole && /^(.*)([.,])(\d*)$/.exec(body)) || [];
  if (!/^\d*$/.test(whole) && (!GROUPED.test(whole) || (mark && whole.includes(mark)))) return undefined;

  const size = `${whole.replace(/\D/g, '').replace(/^0+/, '') || '0'}${fraction && `.${fraction}`}`;
  return { value: before + after === '-' && /[1-9]/.test(size) ? `-${size}` : size, ambiguous };
}

const decimalMark = (locale: string) => (1.5).toLocaleString(locale).charAt(1);
