import type { Letterhead } from '../records/letterhead';
import type { PhotoSnapshot } from '../records/photo';
import type { WorkReport } from '../records/work-report';

/** A report with everything that it shows from other records. Signing freezes exactly this. */
export interface PrintableReport {
  report: WorkReport;
  letterhead: Letterhead;
  chargesVat: boolean;
  photos: PhotoSnapshot[];
}
