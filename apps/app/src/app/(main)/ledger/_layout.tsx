export { LedgerLayout as default } from '../../../features/ledger/ledger-list';
