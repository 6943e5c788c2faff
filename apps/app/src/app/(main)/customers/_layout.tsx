export { CustomersLayout as default } from '../../../features/customers/customer-list';
