import type { Reader } from '@trades/kernel';
import Big from 'big.js';
import { type Company, company } from '../company/company';
import { type Customer, customer } from '../customers/customer';
import { languageOf } from '../invoicing/draft';
import { type Project, project, usesVobRule } from '../projects/project';
import { type Measurement, type MeasurementRow, measurement, measurementRow } from './measurement';
import { measure } from './quantity';
import type { Unit } from './units';

interface Sources {
  measurement: Measurement;
  /** In any order. */
  rows: readonly MeasurementRow[];
  project: Project;
  customer: Customer;
  company: Company;
}

export type MeasuredRow = MeasurementRow & { quantity: string };
export type Sheet = ReturnType<typeof sheetOf>;
export type Group = Sheet['groups'][number];

/** A row that is put back can share its rank, and then the id decides. */
export const byRank = (a: MeasurementRow, b: MeasurementRow): number => a.rank - b.rank || (a.id < b.id ? -1 : 1);

/** A sheet worked out, for the screen, the PDF and the quote alike. */
export function sheetOf(sources: Sources) {
  const vobRule = sources.measurement.vobRule ?? usesVobRule(sources.project, sources.company);
  // Rows without a position come first, where no heading can seem to cover them.
  const byPosition = new Map<string, MeasuredRow[]>([['', []]]);
  for (const row of [...sources.rows].sort(byRank)) {
    const measured = { ...row, quantity: measure(row, vobRule).quantity };
    byPosition.set(row.position, [...(byPosition.get(row.position) ?? []), measured]);
  }
  const groups = [...byPosition].flatMap(([position, rows]) => (rows.length > 0 ? [{ position, rows }] : []));
  const rows = groups.flatMap((group) => group.rows);
  return { ...sources, language: languageOf(sources), vobRule, groups, rows, sums: sumsOf(rows) };
}

function sumsOf(rows: MeasuredRow[]): { unit: Unit; quantity: string }[] {
  const sums = new Map<Unit, Big>();
  for (const { unit, quantity } of rows) sums.set(unit, Big(quantity).plus(sums.get(unit) ?? 0));
  return [...sums].map(([unit, sum]) => ({ unit, quantity: sum.toFixed() }));
}

export async function readSheet(read: Reader, companyId: string, id: string): Promise<Sheet> {
  const record = await read.get(measurement, id);
  const site = await read.get(project, record.projectId);
  return sheetOf({
    measurement: record,
    rows: await read.list(measurementRow, { measurementId: id }),
    project: site,
    customer: await read.get(customer, site.customerId),
    company: await read.get(company, companyId),
  });
}
