import * as z from 'zod';
import { company } from '../company/company';
import { endpoint } from '../endpoint';

export const listRegions = endpoint({
  method: 'POST',
  path: '/holidays/regions',
  summary: 'List the regions of a country that have public holidays of their own',
  access: 'admin',
  body: company.schema.pick({ country: true, language: true }),
  response: z.object({ regions: z.array(z.object({ code: z.string(), name: z.string() })) }),
});
