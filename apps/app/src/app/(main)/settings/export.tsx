export { ListExportScreen as default } from '../../../features/exports/list-export-screen';
