import { endpoint } from '../endpoint';
import { linkFile } from '../files/api';
import { acceptance } from './acceptance';

export const linkConfirmationPdf = endpoint({
  method: 'POST',
  path: '/acceptances/confirmation-link',
  summary: 'Get a short-lived link to the confirmation of a signed quote, by the id of the signature',
  access: 'admin',
  body: acceptance.schema.pick({ id: true }),
  response: linkFile.response,
});
