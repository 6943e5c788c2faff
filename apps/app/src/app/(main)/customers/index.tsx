export { CustomersIndex as default } from '../../../features/customers/customer-list';
