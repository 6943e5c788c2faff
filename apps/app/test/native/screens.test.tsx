import { screen } from '@testing-library/react-native';
import { insertSampleFirm } from '../../dev/sample/sample-firm';
import { openDeviceStore } from '../../src/data/store/open-device-store';
import { renderApp } from './render-app';

let store;
const ids = {};

async function findRecordId(collection, isMatch = () => true) {
  const { value: records } = await store.scan(collection, 1000).next();
  return records.find(isMatch).id;
}

beforeAll(async () => {
  store = await openDeviceStore('sample');
  const { customers, projects } = await insertSampleFirm(store);
  ids.customer = customers.mueller.id;
  ids.project = projects.apartment.id;
  ids.draft = await findRecordId(
    'documents',
    ({ kind, status }) => kind === 'quote' && status === 'draft',
  );
  ids.invoice = await findRecordId(
    'documents',
    ({ kind, status }) => kind === 'invoice' && status === 'sent',
  );
  ids.report = await findRecordId('workReports', (report) => report.locked);
  ids.photo = await findRecordId('photos');
  ids.takeOff = await findRecordId('takeOffs');
});

afterAll(() => store.close());

it.each([
  ['/', 'Wohnung Müller'],
  ['/appointments/new', 'Save'],
  ['/customers', 'Gasthof Bären'],
  ['/customers/{customer}', 'Write an e-mail'],
  ['/catalog', 'Grundierung'],
  ['/projects', 'Treppenhaus auffrischen'],
  ['/projects/{project}', 'Show on map'],
  ['/projects/{project}?tab=photos', 'Camera'],
  ['/photos/{photo}', 'Defect'],
  ['/take-offs/{takeOff}', 'Convert to quote'],
  ['/reports/new?projectId={project}', 'Sign'],
  ['/reports/{report}', /^Signed by/],
  ['/quotes/{draft}', 'Draft'],
  ['/invoices', 'Gasthof Bären'],
  ['/invoices/{invoice}', /^Mark.* paid$/],
  ['/export/{invoice}', 'With QR slip'],
  ['/money', 'Overdue'],
  ['/ledger/new', 'Save'],
  ['/summary', 'Profit'],
  ['/settings/vat', 'Registered for VAT'],
  ['/settings/backup', 'Backup'],
  ['/sign-in', 'Sign in'],
])('renders %s', async (route, expectedText) => {
  const location = route.replace(/{(\w+)}/, (placeholder, name) => ids[name]);
  // The app closes its store when it unmounts, and all tests share this one.
  renderApp(location, async () => ({ ...store, close: async () => undefined }));
  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
});
