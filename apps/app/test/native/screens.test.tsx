import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Modal, Platform } from 'react-native';
import { insertSampleFirm } from '../../dev/sample/sample-firm';
import { openDeviceStore } from '../../src/data/store/open-device-store';
import { writePreference } from '../../src/platform/preferences';
import { renderApp } from './render-app';

let store;
const ids = {};

async function findRecordId(collection, isMatch = () => true) {
  const { value: records } = await store.scan(collection, 1000).next();
  return records.find(isMatch).id;
}

function renderSampleFirm(route) {
  const location = route.replace(/{(\w+)}/, (placeholder, name) => ids[name]);
  // The app closes its store when it unmounts, and all tests share this one.
  renderApp(location, async () => ({ ...store, close: async () => undefined }));
}

/** A browser shows these strings, and a phone drops them. */
function listStringsOutsideText() {
  return screen
    .UNSAFE_getAllByType('View')
    .flatMap((view) => view.children.filter((child) => typeof child === 'string'));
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

afterEach(() => writePreference('language', null));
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
  renderSampleFirm(route);
  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
});

it('replaces a picker with a form, without a Modal on iOS', async () => {
  renderSampleFirm('/projects/new');
  await userEvent.press(await screen.findByRole('button', { name: /^Customer/ }));
  await userEvent.press(await screen.findByText('New customer'));

  expect(await screen.findByLabelText('Company')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.select({ ios: 0, android: 1 }));
});

it('closes a sheet when another screen covers its own', async () => {
  renderSampleFirm('/projects/new');
  await userEvent.press(await screen.findByRole('button', { name: /^Customer/ }));
  const createButton = await screen.findByText('New customer');

  act(() => router.push('/more'));

  await waitFor(() => expect(createButton).not.toBeOnTheScreen());
});

it('opens the signature pad', async () => {
  renderSampleFirm('/quotes/{draft}');
  await userEvent.press(await screen.findByText('Sign'));
  expect(await screen.findByRole('img', { name: 'Signature' })).toBeOnTheScreen();
});

it('returns from a tab to the agenda on the back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderSampleFirm('/');
  await userEvent.press(await screen.findByText('More'));
  await screen.findByText('Settings');

  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void handleBackPress());

  expect((await screen.findAllByText('Wohnung Müller'))[0]).toBeOnTheScreen();
});

it('aligns an input at the right in Arabic', async () => {
  jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue();
  writePreference('language', 'ar');
  renderSampleFirm('/catalog');
  expect(await screen.findByRole('searchbox')).toHaveStyle({ textAlign: 'right' });
});
