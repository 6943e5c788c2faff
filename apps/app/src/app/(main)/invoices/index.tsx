export { InvoiceListScreen as default } from '../../../features/documents/list/document-list-screen';
