export { NewCustomerScreen as default } from '../../../features/customers/customer-editor-screen';
