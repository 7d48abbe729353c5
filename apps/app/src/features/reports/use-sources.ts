import { customer } from '@trades/domain/customers/customer';
import { photo } from '@trades/domain/media/photo';
import { project } from '@trades/domain/projects/project';
import type { Sources } from '@trades/domain/reports/content';
import { type ReportRecording, report, reportItem, reportRecording } from '@trades/domain/reports/report';
import { signature } from '@trades/domain/signatures/signature';
import { user } from '@trades/domain/team/user';
import { useRead } from '../../platform/database/hooks';

const TABLES = [report, reportItem, reportRecording, photo, signature, project, customer, user];

export type ReportRows = Sources & { recordings: ReportRecording[] };

/** `null` if the report is not on this device. */
export const useSources = (reportId: string): ReportRows | null | undefined =>
  useRead(TABLES, ['report', reportId], async (store) => {
    const [row] = await store.select(report, { where: { id: reportId } });
    const [site] = await store.select(project, { where: { id: row?.projectId ?? '' } });
    const [client] = await store.select(customer, { where: { id: site?.customerId ?? '' } });
    if (!row || !site || !client) return null;
    const [author] = await store.select(user, { where: { id: row.authorId } });
    return {
      report: row,
      project: site,
      customer: client,
      authorName: author?.name ?? '',
      items: await store.select(reportItem, { where: { reportId }, orderBy: { sortKey: 'asc', id: 'asc' } }),
      photos: await store.select(photo, { where: { reportId }, orderBy: { id: 'asc' } }),
      recordings: await store.select(reportRecording, { where: { reportId }, orderBy: { id: 'asc' } }),
      signatures: await store.select(signature, { where: { subjectId: reportId, purpose: 'report_acceptance' } }),
    };
  });
