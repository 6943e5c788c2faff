export { QuoteListScreen as default } from '../../../features/documents/list/document-list-screen';
