export { PhotoReportScreen as default } from '../../../features/photos/photo-report-screen';
