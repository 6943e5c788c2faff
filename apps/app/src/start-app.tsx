import type { Services } from '@craftsman/domain/services/services';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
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
  // LocalizedUi hides the splash screen once the store and the catalog have loaded.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
