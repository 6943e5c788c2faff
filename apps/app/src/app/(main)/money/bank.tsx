export { BankImportScreen as default } from '../../../features/bank/bank-import-screen';
