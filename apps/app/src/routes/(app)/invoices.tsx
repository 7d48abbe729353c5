export { InvoicesScreen as default } from '../../features/invoicing/list/documents-screen';
