import { endpoint } from '../endpoint';
import { linkFile } from '../files/api';
import { oneSheet } from './measurement';

export const linkSheetPdf = endpoint({
  method: 'POST',
  path: '/measurements/pdf-link',
  summary: 'Get a short-lived link to a measurement sheet as a PDF, in its customer’s language',
  access: 'member',
  body: oneSheet,
  response: linkFile.response,
});
