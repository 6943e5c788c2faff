export { NewEntryScreen as default } from '../../../features/ledger/entry-screens';
