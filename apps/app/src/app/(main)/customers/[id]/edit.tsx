export { EditCustomerScreen as default } from '../../../../features/customers/customer-editor-screen';
