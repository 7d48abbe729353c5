import { defer } from '@trades/ui';

const part = defer(() => import('./further-screens'));
export const AbsencesScreen = part('AbsencesScreen');
export const ApprovalsScreen = part('ApprovalsScreen');
export const CompanyScreen = part('CompanyScreen');
export const CustomersScreen = part('CustomersScreen');
export const DocumentScreen = part('DocumentScreen');
export const InvoicesScreen = part('InvoicesScreen');
export const NotificationsScreen = part('NotificationsScreen');
export const QuotesScreen = part('QuotesScreen');
export const ReportScreen = part('ReportScreen');
export const RequestScreen = part('RequestScreen');
export const SheetScreen = part('SheetScreen');
export const SyncScreen = part('SyncScreen');
export const TeamScreen = part('TeamScreen');
export const TimesheetsScreen = part('TimesheetsScreen');
