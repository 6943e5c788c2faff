import { isVatRegistered } from '@craftsman/domain/company/vat';
import type { PrintableReport } from '@craftsman/domain/reports/printable-report';
import { getCompany, loadLetterhead } from '../company/company';
import { loadPhotoSnapshots } from '../photos/photos';
import { findRecord } from '../store/record-commands';
import type { StoreReader } from '../store/store';

/** A signed report uses its frozen copies, and an unsigned one the current records. */
export async function loadPrintableReport(
  store: StoreReader,
  reportId: string,
): Promise<PrintableReport | null> {
  const report = await findRecord(store, 'workReports', reportId);
  if (!report) return null;
  const { snapshot, chargesVat, photos } = report;
  if (snapshot) return { report, letterhead: snapshot, chargesVat, photos };
  return {
    report,
    letterhead: await loadLetterhead(store, { projectId: report.projectId }),
    chargesVat: isVatRegistered(await getCompany(store)),
    photos: await loadPhotoSnapshots(store, report.photoIds),
  };
}
