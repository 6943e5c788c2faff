export { NewAppointmentScreen as default } from '../../../features/agenda/appointment-screen';
