import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { localAuthSession } from '../../dev/stand-ins/local-auth-session';
import { createLocalFileStore } from '../../dev/stand-ins/local-file-store';
import { localSyncTransport } from '../../dev/stand-ins/local-sync-transport';
import { openDeviceStore } from '../../src/data/store/open-device-store';
import { AccountEnvironmentContext } from '../../src/sync/account/account-context';
import { createAccountEnvironment } from '../../src/sync/account/create-account-environment';

configure({ asyncUtilTimeout: 30_000 });

const services = {
  auth: localAuthSession,
  createSyncTransport: () => localSyncTransport,
  createFileStore: createLocalFileStore,
};
const logError = jest.spyOn(console, 'error');

beforeEach(() => {
  // Live queries deliver their results at any time, so their updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  logError.mockClear();
});

afterEach(() => expect(logError).not.toHaveBeenCalled());

export function renderApp(location: string, openStore = openDeviceStore) {
  render(
    <AccountEnvironmentContext value={createAccountEnvironment(services, openStore)}>
      <ExpoRoot context={getMockContext('./src/app')} location={location} />
    </AccountEnvironmentContext>,
  );
}
