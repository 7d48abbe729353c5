import { field, type Reader } from '@trades/kernel';
import * as z from 'zod';
import { type Customer, customer } from '../customers/customer';
import { hashOf } from '../invoicing/draft';
import { inOrder } from '../invoicing/line';
import { type Photo, photo } from '../media/photo';
import { type Project, project } from '../projects/project';
import { type Signature, signature } from '../signatures/signature';
import { user } from '../team/user';
import { type Report, type ReportItem, report, reportItem } from './report';

const PARTS_MAX = 1000;
const caption = field.text(1000).schema;

const workSchema = report.schema.pick({ date: true, text: true, hours: true, extraWork: true }).extend({
  items: z.array(reportItem.schema.pick({ id: true, description: true, quantity: true, unit: true })).max(PARTS_MAX),
  photos: z.array(photo.schema.omit({ projectId: true, reportId: true, authorId: true })).max(PARTS_MAX),
});

/** All that a customer sees of a report, on the screen and on paper. */
export const contentSchema = workSchema.extend({
  customerName: caption,
  projectTitle: caption,
  siteAddress: caption,
  authorName: caption,
});

export type Content = z.infer<typeof contentSchema>;

/** A report with the rows that it shows, each in any order. */
export interface Sources {
  report: Report;
  items: readonly ReportItem[];
  photos: readonly Photo[];
  signatures: readonly Signature[];
  project: Project;
  customer: Customer;
  authorName: string;
}

export interface Version {
  content: Content;
  signatures: Signature[];
}

/** Leaves out the names, so that renaming a project makes no new version. */
export const workHashOf = (content: Content): string => hashOf(workSchema.parse(content));

export const isWritten = ({ text, items }: Content): boolean => text !== '' || items.length > 0;

export function contentOf(sources: Sources): Content {
  return contentSchema.parse({
    ...sources.report,
    items: inOrder(sources.items).filter(({ description, quantity }) => description || quantity),
    photos: [...sources.photos].sort((a, b) => (a.id < b.id ? -1 : 1)),
    customerName: sources.customer.name,
    projectTitle: sources.project.title,
    siteAddress: sources.project.siteAddress,
    authorName: sources.authorName,
  });
}

/**
 * The version that counts comes first: what was signed, or else the rows. There are others only if
 * somebody changed the report, or had it signed, while a phone with no signal showed it to the customer.
 */
export function versionsOf(sources: Sources): [Version, ...Version[]] {
  const versions = new Map<string, Version>();
  function versionOf(content: Content): Version {
    const hash = workHashOf(content);
    const version = versions.get(hash) ?? { content, signatures: [] };
    versions.set(hash, version);
    return version;
  }
  const rank = ({ id, signedAt }: Signature) => (id === sources.report.signatureId ? '' : signedAt + id);
  for (const each of [...sources.signatures].sort((a, b) => (rank(a) < rank(b) ? -1 : 1))) {
    versionOf(contentSchema.parse(each.shown)).signatures.push(each);
  }
  versionOf(contentOf(sources));
  return [...versions.values()] as [Version, ...Version[]];
}

export async function readSources(read: Reader, reportId: string): Promise<Sources> {
  const row = await read.get(report, reportId);
  const site = await read.get(project, row.projectId);
  return {
    report: row,
    items: await read.list(reportItem, { reportId }),
    photos: await read.list(photo, { reportId }),
    signatures: await read.list(signature, { subjectId: reportId, purpose: 'report_acceptance' }),
    project: site,
    customer: await read.get(customer, site.customerId),
    authorName: (await read.get(user, row.authorId)).name,
  };
}
