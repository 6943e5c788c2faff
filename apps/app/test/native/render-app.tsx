import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { localAuthSession } from '../../dev/stand-ins/local-auth-session';
import { openDeviceStore } from '../../src/data/store/open-device-store';
import { AccountEnvironmentContext } from '../../src/sync/account/account-context';
import { createAccountEnvironment } from '../../src/sync/account/create-account-environment';

configure({ asyncUtilTimeout: 30_000 });

export function renderApp(location: string, openStore = openDeviceStore) {
  render(
    <AccountEnvironmentContext
      value={createAccountEnvironment({ auth: localAuthSession }, openStore)}
    >
      <ExpoRoot context={getMockContext('./src/app')} location={location} />
    </AccountEnvironmentContext>,
  );
}
