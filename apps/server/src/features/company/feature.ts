import { company } from '@trades/domain/company/company';
import type { Feature } from '../../platform/feature';
import { fileOwner } from '../../platform/files/links';
import { logoRoutes } from './logo';
import { smtpRoutes } from './smtp';

export const companyFeature: Feature = (services) => ({
  routes(http) {
    smtpRoutes(http, services);
    logoRoutes(http, services);
  },
  fileOwners: [fileOwner(company, 'logoHash', () => ({ type: 'image/png', name: 'logo.png' }))],
});
