export { AppointmentScreen as default } from '../../../features/agenda/appointment-screen';
