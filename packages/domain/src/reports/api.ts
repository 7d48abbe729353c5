import { endpoint } from '../endpoint';
import { linkFile } from '../files/api';
import { oneReport } from './report';

export const linkReportPdf = endpoint({
  method: 'POST',
  path: '/reports/pdf-link',
  summary: 'Get a short-lived link to a report as a PDF, in its customer’s language',
  access: 'member',
  body: oneReport,
  response: linkFile.response,
});
