export { NewInvoiceScreen as default } from '../../../features/documents/new-document-screen';
