export { EntryScreen as default } from '../../../features/ledger/entry-screens';
