export { QuotesScreen as default } from '../../features/invoicing/list/documents-screen';
