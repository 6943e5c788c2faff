import { buildReportFields } from '@craftsman/domain/test/site-builders';
import { beforeEach, describe, expect, it } from 'vitest';
import { issueInvoice } from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { issueDocument } from '../documents/issue-document';
import { convertQuoteToInvoice } from '../documents/quotes';
import { cancelDocument } from '../payments/cancellation';
import { addReportsToInvoice } from './invoice-reports';
import { listUnbilledReports } from './unbilled-reports';

let store, project, quote;

beforeEach(async () => {
  ({ store, project } = await openSeededStore());
  quote = await issueInvoice(store, { kind: 'quote', projectId: project.id });
});

function insertReport(overrides = {}) {
  return store.insert('workReports', buildReportFields({ projectId: project.id, ...overrides }));
}

async function issueQuoteInvoice() {
  return issueDocument(store, (await convertQuoteToInvoice(store, quote.id)).id);
}

describe('the invoice for a whole quote', () => {
  it('covers an earlier report', async () => {
    await insertReport();
    await issueQuoteInvoice();
    expect(await listUnbilledReports(store, null)).toHaveLength(0);
  });

  it('does not cover extra work', async () => {
    await insertReport({ isExtraWork: true });
    await issueQuoteInvoice();
    expect(await listUnbilledReports(store, null)).toHaveLength(1);
  });

  it('does not cover a later report of the same day', async () => {
    await issueQuoteInvoice();
    await insertReport();
    expect(await listUnbilledReports(store, null)).toHaveLength(1);
  });

  it('covers nothing as a draft', async () => {
    await insertReport();
    await convertQuoteToInvoice(store, quote.id);
    expect(await listUnbilledReports(store, null)).toHaveLength(1);
  });

  it('covers nothing once it is cancelled', async () => {
    await insertReport();
    await cancelDocument(store, (await issueQuoteInvoice()).id);
    expect(await listUnbilledReports(store, null)).toHaveLength(1);
  });

  it('takes its period of work from the reports since the quote', async () => {
    for (const date of ['2026-12-01', '2027-01-11', '2027-01-13']) await insertReport({ date });
    expect(await convertQuoteToInvoice(store, quote.id)).toMatchObject({
      workStartDate: '2027-01-11',
      workEndDate: '2027-01-13',
    });
  });

  it('extends its period of work by an added report', async () => {
    await insertReport({ date: '2027-01-11' });
    const draft = await convertQuoteToInvoice(store, quote.id);
    const { id } = await insertReport({ date: '2027-01-15' });
    expect(await addReportsToInvoice(store, project.id, [id], draft.id)).toMatchObject({
      workStartDate: '2027-01-11',
      workEndDate: '2027-01-15',
    });
  });
});
