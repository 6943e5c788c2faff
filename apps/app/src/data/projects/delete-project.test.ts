import { buildReportFields } from '@craftsman/domain/test/site-builders';
import { expect, it } from 'vitest';
import { issueInvoice } from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { loadLetterhead } from '../company/company';
import { deleteCustomer } from '../customers/customers';
import { saveAttachment } from '../files/attachments';
import { createReport } from '../reports/work-reports';
import { createTakeOff } from '../take-offs/take-offs';
import { deleteProject } from './delete-project';

const PLAN = { name: 'Plan.pdf', mime: 'application/pdf', bytes: Uint8Array.of(1) };

it.each([
  ['a report', (store, projectId) => store.insert('workReports', buildReportFields({ projectId }))],
  ['an invoice', (store, projectId) => issueInvoice(store, { projectId })],
  ['a file', (store, projectId) => saveAttachment(store, projectId, PLAN)],
])('refuses to delete a project with %s', async (_name, addContent) => {
  const { store, project } = await openSeededStore();
  await addContent(store, project.id);
  await expect(deleteProject(store, project.id)).rejects.toThrow('projectNotEmpty');
});

it('deletes a project whose report and take-off are empty', async () => {
  const { store, project } = await openSeededStore();
  await createReport(store, project.id, '2027-01-08');
  await createTakeOff(store, project.id);
  await deleteProject(store, project.id);
  expect(await store.get('projects', project.id)).toMatchObject({ deleted: true });
});

it("the project of a deleted customer keeps that customer's address on its reports", async () => {
  const { store, project, customer } = await openSeededStore();
  await deleteCustomer(store, customer.id);
  expect(await loadLetterhead(store, { projectId: project.id })).toMatchObject({
    customer: { name: customer.name },
  });
});
