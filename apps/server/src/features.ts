import { absencesFeature } from './features/absences/feature';
import { acceptanceFeature } from './features/acceptance/feature';
import { accountsFeature } from './features/accounts/feature';
import { chatFeature } from './features/chat/feature';
import { companyFeature } from './features/company/feature';
import { customersFeature } from './features/customers/feature';
import { deliveriesFeature } from './features/deliveries/feature';
import { invoicingFeature } from './features/invoicing/feature';
import { measurementsFeature } from './features/measurements/feature';
import { mediaFeature } from './features/media/feature';
import { notificationsFeature } from './features/notifications/feature';
import { reportsFeature } from './features/reports/feature';
import { syncFeature } from './features/sync/feature';
import { teamFeature } from './features/team/feature';
import { timeFeature } from './features/time/feature';
import { timesheetsFeature } from './features/timesheets/feature';
import type { Feature } from './platform/feature';

export const FEATURES: Feature[] = [
  accountsFeature,
  teamFeature,
  companyFeature,
  syncFeature,
  customersFeature,
  chatFeature,
  timeFeature,
  absencesFeature,
  timesheetsFeature,
  measurementsFeature,
  reportsFeature,
  invoicingFeature,
  acceptanceFeature,
  deliveriesFeature,
  mediaFeature,
  notificationsFeature,
];
