export { LedgerIndex as default } from '../../../features/ledger/ledger-list';
