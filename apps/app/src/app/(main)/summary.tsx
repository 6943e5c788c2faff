export { SummaryScreen as default } from '../../features/ledger/summary/summary-screen';
