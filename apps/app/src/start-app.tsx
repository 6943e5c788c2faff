import type { Services } from '@craftsman/domain/services/services';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { openDeviceStore } from './data/store/open-device-store';
import { AccountEnvironmentContext } from './sync/account/account-context';
import { createAccountEnvironment } from './sync/account/create-account-environment';

export function startApp(services: Services, openStore = openDeviceStore): void {
  const environment = createAccountEnvironment(services, openStore);

  function App(): ReactNode {
    return (
      <AccountEnvironmentContext value={environment}>
        <ExpoRoot context={require.context('./app')} />
      </AccountEnvironmentContext>
    );
  }
  registerRootComponent(App);
}
