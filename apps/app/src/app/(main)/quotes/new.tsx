export { NewQuoteScreen as default } from '../../../features/documents/new-document-screen';
