export { HoursSheetScreen as default } from '../../../features/team/hours-sheet-screen';
