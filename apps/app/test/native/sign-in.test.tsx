import { createCompanyDefaults } from '@craftsman/domain/company/company-defaults';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { localAuthSession } from '../../dev/stand-ins/local-auth-session';
import { createCompany } from '../../src/data/company/company';
import { openDeviceStore } from '../../src/data/store/open-device-store';
import { renderApp } from './render-app';

const createSession = jest.spyOn(localAuthSession, 'createSession');

async function openStoreWithCompany(name) {
  const store = await openDeviceStore(name);
  const details = { name: 'Aebi AG', postcode: '3700', town: 'Spiez' };
  await createCompany(store, { ...createCompanyDefaults('CH', 'en'), ...details });
  return store;
}

async function submitSignIn() {
  await userEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await screen.findByText(/has no server/);
}

it('signs in at the typed server address', async () => {
  renderApp('/sign-in');
  await userEvent.paste(await screen.findByLabelText('Server address'), 'aebi.example');
  await userEvent.paste(screen.getByLabelText('E-mail'), 'info@aebi.example');
  await userEvent.paste(screen.getByLabelText('Password'), 'Pinsel und Roller');
  await submitSignIn();
  expect(createSession).toHaveBeenLastCalledWith('https://aebi.example', {
    email: 'info@aebi.example',
    password: 'Pinsel und Roller',
  });
});

it('signs in with the link that the web page hands over', async () => {
  renderApp('/sign-in?server=https%3A%2F%2Faebi.example&token=abc');
  await submitSignIn();
  expect(createSession).toHaveBeenLastCalledWith('https://aebi.example', { linkToken: 'abc' });
});

it('leaves no screen below the agenda once signed in', async () => {
  const session = { serverUrl: 'https://aebi.example', email: 'info@aebi.example' };
  jest.spyOn(localAuthSession, 'onChange').mockImplementationOnce((listener) => {
    listener({ session, isExpired: false });
    return () => undefined;
  });
  renderApp('/more', openStoreWithCompany);
  const coveredRow = await screen.findByText('Settings');

  act(() => router.push('/sign-in'));

  await waitFor(() => expect(coveredRow).not.toBeOnTheScreen());
  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});
