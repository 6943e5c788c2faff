import type { WorkReportFields } from '../records/work-report';

export function createReportFields(
  fields: Pick<WorkReportFields, 'projectId' | 'date' | 'currency'> & Partial<WorkReportFields>,
): WorkReportFields {
  return {
    description: '',
    timeEntries: [],
    materials: [],
    photoIds: [],
    isExtraWork: false,
    showsPrices: true,
    locked: false,
    signatureFileId: null,
    signerName: '',
    signedAt: null,
    snapshot: null,
    chargesVat: false,
    photos: [],
    conflictOfId: null,
    invoiceId: null,
    ...fields,
  };
}
