export { DocumentScreen as default } from '../../../features/invoicing/document-screen';
