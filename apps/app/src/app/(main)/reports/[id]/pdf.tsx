export { ReportPdfScreen as default } from '../../../../features/reports/report-pdf-screen';
