export { ReminderScreen as default } from '../../../features/payments/reminder-screen';
