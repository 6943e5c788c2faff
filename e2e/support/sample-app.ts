import { COLLECTION_NAMES } from '@craftsman/domain/records/collections';
import type { Page } from '@playwright/test';
import { insertSampleFirm } from '../../apps/app/dev/sample/sample-firm';
import { selectReportPhotos } from '../../apps/app/src/data/photos/photo-report';
import type { Store } from '../../apps/app/src/data/store/store';
import { trackTransactions, waitUntilIdle } from './navigation';
import { seedDevice } from './seed-device';

const USER_TEXT_FIELDS = ['name', 'title', 'company', 'caption', 'description', 'workDone'];

async function readAllRecords(store: Store) {
  const records = {};
  for (const name of COLLECTION_NAMES) {
    records[name] = [];
    for await (const batch of store.scan(name, 500)) records[name].push(...batch);
    records[name].sort((left, right) => left.createdAt.localeCompare(right.createdAt));
  }
  return records;
}

function selectExamples(records) {
  const { documents, workReports, ledgerEntries, photos } = records;
  return {
    appointment: records.appointments[0],
    attachment: records.files.find(({ purpose }) => purpose === 'attachment'),
    automaticEntry: ledgerEntries.find(({ source }) => source !== 'manual'),
    catalogItem: records.catalogItems[0],
    customer: records.customers[0],
    draftQuote: documents.find(({ kind, status }) => kind === 'quote' && status === 'draft'),
    invoice: documents.find(({ reminders }) => reminders.length > 0),
    manualEntry: ledgerEntries.find(({ source }) => source === 'manual'),
    photo: photos[0],
    project: records.projects.find(({ id }) => id === photos[0].projectId),
    signedQuote: documents.find(({ kind, status }) => kind === 'quote' && status === 'signed'),
    signedReport: workReports.find(({ locked }) => locked),
    takeOff: records.takeOffs[0],
    unsignedReport: workReports.find(({ locked }) => !locked),
    worker: records.workers[0],
  };
}

export type ExampleName = keyof ReturnType<typeof selectExamples>;

/** Starts the app with the sample firm. `userTexts` are the names and titles in its records. */
export async function openSampleApp(page: Page) {
  await trackTransactions(page);
  const records = await seedDevice(page, async (store) => {
    await insertSampleFirm(store);
    const sampleRecords = await readAllRecords(store);
    const [photo] = sampleRecords.photos;
    await selectReportPhotos(store, photo.projectId, [photo.id]);
    return sampleRecords;
  });
  await page.goto('/more');
  await waitUntilIdle(page);
  const userTexts = Object.values(records)
    .flat()
    .flatMap((record) => USER_TEXT_FIELDS.map((field) => record[field]))
    .filter(Boolean);
  return { page, examples: selectExamples(records), userTexts };
}
